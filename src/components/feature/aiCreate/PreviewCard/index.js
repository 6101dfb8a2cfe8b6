import {View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import Card from '../../../common/Card';
import LightIndicatorGroup from '../../lights/LightIndicatorGroup';
import PaletteArtwork from '../../scene/PaletteArtwork';
import styles from './style';

const LIGHT_POSITIONS = [
  {x: 22, y: 47, size: 36},
  {x: 50, y: 33, size: 36},
  {x: 78, y: 54, size: 36},
];

/**
 * Light indicators animated in `colors`, above `children`. The illustration
 * takes the screen's spare height.
 */
const PreviewCard = ({colors, motion, hasArtwork, isDimmed, children}) => (
  <Card style={styles.card}>
    <View style={styles.illustration}>
      <Animated.View key={colors.join()} entering={FadeIn} style={styles.layer}>
        {hasArtwork && (
          <View aria-hidden style={styles.artwork}>
            <PaletteArtwork colors={colors} />
          </View>
        )}
        <LightIndicatorGroup
          positions={LIGHT_POSITIONS}
          colors={colors.slice(-LIGHT_POSITIONS.length)}
          motion={motion}
          style={isDimmed && styles.dimmed}
        />
      </Animated.View>
    </View>
    <View style={styles.details}>{children}</View>
  </Card>
);

export default PreviewCard;
