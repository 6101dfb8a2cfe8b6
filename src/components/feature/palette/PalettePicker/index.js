import {useState} from 'react';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {SHUFFLE_PALETTE} from '../../../../constants/palettes';
import {listPaletteChoices} from '../../../../stores/selectors/modes';
import {selectPalettes} from '../../../../stores/selectors/palettes';
import {updateModeSettings} from '../../../../stores/slices/modeSettings';
import {sortMatchesFirst} from '../../../../utils/sorting';
import AppText from '../../../common/AppText';
import Carousel from '../../../common/Carousel';
import Icon from '../../../common/Icon';
import Touchable from '../../../common/Touchable';
import PaletteStrip from '../PaletteStrip';
import styles from './style';

const ROW_COUNT = 2;

const splitIntoColumns = palettes =>
  Array.from(
    {length: Math.ceil(palettes.length / ROW_COUNT)},
    (_column, index) =>
      palettes.slice(index * ROW_COUNT, (index + 1) * ROW_COUNT),
  );

const PaletteOption = ({palette, isSelected, isInset, onPress}) => (
  <Touchable
    role="radio"
    aria-label={palette.name}
    aria-checked={isSelected}
    onPress={onPress}
    style={[
      styles.option,
      isInset && styles.inset,
      isSelected && styles.selected,
    ]}>
    <View style={styles.preview}>
      {palette === SHUFFLE_PALETTE && <Icon name="shuffle-variant" size={22} />}
      <View style={styles.stripArea}>
        <PaletteStrip
          colors={palette.colors}
          height={22}
          style={styles.strip}
        />
      </View>
    </View>
    <AppText variant="label">{palette.name}</AppText>
  </Touchable>
);

/** Chooses `mode`'s palette. The one in use at mount comes first, so it is in view. */
const PalettePicker = ({mode, isInset}) => {
  const dispatch = useDispatch();
  const palettes = listPaletteChoices(mode, useSelector(selectPalettes));
  const [firstPaletteId] = useState(mode.palette.id);
  const columns = splitIntoColumns(
    sortMatchesFirst(palettes, palette => palette.id === firstPaletteId),
  );

  const choosePalette = paletteId =>
    dispatch(updateModeSettings({modeId: mode.id, changes: {paletteId}}));

  const renderColumn = ({item: column}) => (
    <View style={styles.column}>
      {column.map(palette => (
        <PaletteOption
          key={palette.id}
          palette={palette}
          isSelected={palette.id === mode.palette.id}
          isInset={isInset}
          onPress={() => choosePalette(palette.id)}
        />
      ))}
    </View>
  );

  return (
    <Carousel
      role="radiogroup"
      aria-label="Palette"
      data={columns}
      keyExtractor={([palette]) => palette.id}
      renderItem={renderColumn}
    />
  );
};

export default PalettePicker;
