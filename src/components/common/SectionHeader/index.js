import {View} from 'react-native';
import AppText from '../AppText';
import styles from './style';

const SectionHeader = ({title, trailing}) => (
  <View style={[styles.header, trailing && styles.withTrailing]}>
    <AppText
      variant="section"
      style={[styles.title, trailing && styles.titleBesideControl]}>
      {title}
    </AppText>
    {trailing}
  </View>
);

export default SectionHeader;
