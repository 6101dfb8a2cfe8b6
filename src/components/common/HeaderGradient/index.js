import {View} from 'react-native';
import {GRADIENTS} from '../../../constants/theme';
import Gradient from '../Gradient';
import styles from './style';

const COLOR_LOCATIONS = [0.38, 0.58, 0.8, 1];
const FADE_LOCATIONS = [0, 0.35, 1];

const HeaderGradient = () => (
  <View style={styles.container}>
    <Gradient
      colors={GRADIENTS.header}
      locations={COLOR_LOCATIONS}
      direction="upRight"
    />
    <Gradient colors={GRADIENTS.fadeToBackground} locations={FADE_LOCATIONS} />
  </View>
);

export default HeaderGradient;
