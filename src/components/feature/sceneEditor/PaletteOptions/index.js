import {useState} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {MAX_CONTROL_TEXT_SCALE} from '../../../../constants/theme';
import {listPaletteChoices} from '../../../../stores/selectors/modes';
import {selectPalettes} from '../../../../stores/selectors/palettes';
import {isShallowEqual} from '../../../../utils/equality';
import {sortMatchesFirst} from '../../../../utils/sorting';
import AppText from '../../../common/AppText';
import Carousel from '../../../common/Carousel';
import Gradient from '../../../common/Gradient';
import Touchable from '../../../common/Touchable';
import styles from './style';

const hasColors = (palette, colors) => isShallowEqual(palette.colors, colors);

/** Omits a palette of `mode` that equals a shared one, and lists `firstColors` first. */
function listOptions(mode, sharedPalettes, firstColors) {
  const palettes = listPaletteChoices(mode, sharedPalettes).filter(
    palette =>
      sharedPalettes.includes(palette) ||
      !sharedPalettes.some(({colors}) => hasColors(palette, colors)),
  );
  return sortMatchesFirst(palettes, palette => hasColors(palette, firstColors));
}

/** A row of palettes. `onChange` receives the chosen one's colors. */
const PaletteOptions = ({colors, mode, onChange}) => {
  const sharedPalettes = useSelector(selectPalettes);
  const [palettes] = useState(() => listOptions(mode, sharedPalettes, colors));

  const renderPalette = ({item: palette}) => {
    const isSelected = hasColors(palette, colors);
    return (
      <Touchable
        role="radio"
        aria-label={`${palette.name} palette`}
        aria-checked={isSelected}
        onPress={() => onChange(palette.colors)}
        style={[styles.option, isSelected && styles.selected]}>
        <View style={styles.sample}>
          <Gradient colors={palette.colors} direction="upRight" />
        </View>
        <AppText
          variant="label"
          color={isSelected ? 'iconTint' : 'secondary'}
          maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}>
          {palette.name}
        </AppText>
      </Touchable>
    );
  };

  return (
    <View style={styles.container}>
      <Carousel
        role="radiogroup"
        aria-label="Palette"
        data={palettes}
        keyboardShouldPersistTaps="handled"
        renderItem={renderPalette}
      />
    </View>
  );
};

export default PaletteOptions;
