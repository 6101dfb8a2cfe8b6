import {Image, View} from 'react-native';
import {PRESET_ARTWORK} from '../../../../constants/artwork';
import Landscape from '../Landscape';
import styles from './style';

/**
 * Fills its parent with a preset's image at `resolution` ('tile' or 'full'), or
 * with a saved scene's Landscape, which takes `isWide`.
 */
const ModeArtwork = ({mode, resolution = 'tile', isWide}) => (
  <View aria-hidden style={styles.container}>
    {mode.presetKey ? (
      <Image
        source={PRESET_ARTWORK[mode.presetKey][resolution]}
        style={styles.image}
      />
    ) : (
      <Landscape
        landscape={mode.landscape}
        colors={mode.palette.colors}
        isWide={isWide}
      />
    )}
  </View>
);

export default ModeArtwork;
