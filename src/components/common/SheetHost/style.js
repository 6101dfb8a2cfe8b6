import {StyleSheet} from 'react-native';

export default StyleSheet.create({screens: {flex: 1}});
