import {View} from 'react-native';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {GRADIENTS} from '../../../../constants/theme';
import {useLoopProgress} from '../../../../hooks/useLoopProgress';
import Gradient from '../../../common/Gradient';
import ModeArtwork from '../../scene/ModeArtwork';
import styles from './style';

// Top to bottom. A small screen shows only the last two rows, and the last fades out.
const PRESET_KEY_ROWS = [
  ['fireworks', 'aurora', 'ocean-waves', 'neon-city', 'storm'],
  [
    'storm',
    'haunted-house',
    'candlelight',
    'rainy-night',
    'fireworks',
    'aurora',
  ],
  ['candlelight', 'rainy-night', 'aurora', 'neon-city', 'haunted-house'],
  ['neon-city', 'haunted-house', 'storm', 'fireworks', 'ocean-waves', 'aurora'],
  ['aurora', 'ocean-waves', 'candlelight', 'rainy-night', 'neon-city'],
];
const TILE_SIZE_TO_SCREEN_HEIGHT_RATIO = 0.155;
const OSCILLATION_PERIOD_MS = 30000;
const OSCILLATION_AMPLITUDE = 44;

const ArtworkRow = ({presetKeys, progress, direction}) => {
  const tileSize = Math.round(
    useSafeAreaFrame().height * TILE_SIZE_TO_SCREEN_HEIGHT_RATIO,
  );
  const animatedStyle = useAnimatedStyle(() => {
    const offset =
      Math.sin(2 * Math.PI * progress.get()) * OSCILLATION_AMPLITUDE;
    return {transform: [{translateX: direction * offset}]};
  });

  return (
    <Animated.View style={[styles.row, animatedStyle]}>
      {presetKeys.map(presetKey => (
        <View
          key={presetKey}
          style={[styles.tile, {width: tileSize, height: tileSize}]}>
          <ModeArtwork mode={{presetKey}} />
        </View>
      ))}
    </Animated.View>
  );
};

/** Decorative rows of the paid presets' artwork. Fills the screen's spare height. */
const ArtworkGrid = () => {
  const progress = useLoopProgress(OSCILLATION_PERIOD_MS);
  return (
    <View aria-hidden style={styles.container}>
      <View style={styles.grid}>
        {PRESET_KEY_ROWS.map((presetKeys, rowIndex) => (
          <ArtworkRow
            key={rowIndex}
            presetKeys={presetKeys}
            progress={progress}
            direction={rowIndex % 2 === 0 ? 1 : -1}
          />
        ))}
      </View>
      <Gradient
        colors={GRADIENTS.fadeToBackground}
        direction="up"
        style={styles.statusBarFade}
      />
      <Gradient colors={GRADIENTS.fadeToBackground} style={styles.bottomFade} />
    </View>
  );
};

export default ArtworkGrid;
