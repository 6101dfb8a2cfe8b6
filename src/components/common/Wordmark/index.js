import {View} from 'react-native';
import AppText from '../AppText';
import Logo from '../Logo';
import styles from './style';

const Wordmark = () => (
  <View style={styles.wordmark}>
    <Logo />
    <AppText variant="heading" maxFontSizeMultiplier={1}>
      Emberbeat
    </AppText>
  </View>
);

export default Wordmark;
