import {View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {BRAND_PALETTE_COLORS} from '../../../../constants/palettes';
import Card from '../../../common/Card';
import LightIndicatorGroup from '../../lights/LightIndicatorGroup';
import styles from './style';

const LIGHT_POSITIONS = [
  {x: 22, y: 47, size: 36},
  {x: 50, y: 33, size: 36},
  {x: 78, y: 54, size: 36},
];

/**
 * Light indicators animated with `motion`, above `children`. The illustration
 * takes the screen's spare height.
 */
const PreviewCard = ({motion, isDimmed, children}) => (
  <Card style={styles.card}>
    <View style={styles.illustration}>
      <Animated.View entering={FadeIn} style={styles.layer}>
        <LightIndicatorGroup
          positions={LIGHT_POSITIONS}
          colors={BRAND_PALETTE_COLORS.slice(-LIGHT_POSITIONS.length)}
          motion={motion}
          style={isDimmed && styles.dimmed}
        />
      </Animated.View>
    </View>
    <View style={styles.details}>{children}</View>
  </Card>
);

export default PreviewCard;
