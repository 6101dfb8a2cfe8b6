import {Image, View} from 'react-native';
import {PRESET_ARTWORK} from '../../../../constants/artwork';
import PaletteArtwork from '../PaletteArtwork';
import styles from './style';

/**
 * Fills its parent with a preset's image or, for any other mode or saved scene,
 * artwork drawn from its palette. `resolution` is 'tile' or 'full'.
 */
const ModeArtwork = ({mode, resolution = 'tile'}) => (
  <View aria-hidden style={styles.container}>
    {mode.presetKey ? (
      <Image
        source={PRESET_ARTWORK[mode.presetKey][resolution]}
        style={styles.image}
      />
    ) : (
      <PaletteArtwork colors={mode.palette.colors} />
    )}
  </View>
);

export default ModeArtwork;
