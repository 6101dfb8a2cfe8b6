import {StyleSheet} from 'react-native';
import {OVERLAY} from '../../../../constants/theme';

export default StyleSheet.create({group: OVERLAY});
