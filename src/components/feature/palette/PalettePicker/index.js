import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useIsLargeText} from '../../../../hooks/useIsLargeText';
import {selectPalettes} from '../../../../stores/selectors/palettes';
import {updateModeSettings} from '../../../../stores/slices/modeSettings';
import AppText from '../../../common/AppText';
import Carousel from '../../../common/Carousel';
import Touchable from '../../../common/Touchable';
import PaletteStrip from '../PaletteStrip';
import styles from './style';

/** Chooses `mode`'s palette. The one in use at mount comes first, so it is in view. */
const PalettePicker = ({mode, isInset}) => {
  const dispatch = useDispatch();
  const isLargeText = useIsLargeText();
  const sharedPalettes = useSelector(selectPalettes);
  const [firstPaletteId] = useState(mode.palette.id);
  const palettes = mode.originalPalette
    ? [mode.originalPalette, ...sharedPalettes]
    : sharedPalettes;
  const orderedPalettes = [
    ...palettes.filter(palette => palette.id === firstPaletteId),
    ...palettes.filter(palette => palette.id !== firstPaletteId),
  ];

  const choosePalette = paletteId =>
    dispatch(updateModeSettings({modeId: mode.id, changes: {paletteId}}));

  const renderPalette = ({item: palette}) => {
    const isSelected = palette.id === mode.palette.id;
    return (
      <Touchable
        role="radio"
        aria-label={palette.name}
        aria-checked={isSelected}
        onPress={() => choosePalette(palette.id)}
        style={[
          styles.option,
          isLargeText && styles.wide,
          isInset && styles.inset,
          isSelected && styles.selected,
        ]}>
        <PaletteStrip colors={palette.colors} height={22} />
        <AppText variant="label" numberOfLines={1}>
          {palette.name}
        </AppText>
      </Touchable>
    );
  };

  return (
    <Carousel
      role="radiogroup"
      data={orderedPalettes}
      renderItem={renderPalette}
    />
  );
};

export default PalettePicker;
