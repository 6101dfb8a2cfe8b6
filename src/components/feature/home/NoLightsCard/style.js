import {StyleSheet} from 'react-native';
import {SURFACES} from '../../../../constants/theme';

export default StyleSheet.create({card: {...SURFACES.inset, minHeight: 340}});
