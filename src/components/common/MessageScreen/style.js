import {StyleSheet} from 'react-native';

export default StyleSheet.create({card: {marginVertical: 'auto'}});
