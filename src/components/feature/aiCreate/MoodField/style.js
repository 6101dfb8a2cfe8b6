import {StyleSheet} from 'react-native';

export default StyleSheet.create({privacyNote: {flexShrink: 1}});
