import {ScrollView, View} from 'react-native';
import {GRADIENTS} from '../../../../constants/theme';
import {useIsLargeText} from '../../../../hooks/useIsLargeText';
import {formatCount} from '../../../../utils/text';
import AppText from '../../../common/AppText';
import Gradient from '../../../common/Gradient';
import Touchable from '../../../common/Touchable';
import ModeArtwork from '../../scene/ModeArtwork';
import {PAID_PRESETS} from '../paidPresets';
import styles from './style';

const MAX_NAME_SCALE = 1.4;
const SCRIM_LOCATIONS = [0, 0.35, 1];

// The initial scene takes the featured one's position, so no other tile moves.
function listOtherPresets(initialModeId, featuredModeId) {
  const initialPreset = PAID_PRESETS.find(
    preset => preset.presetKey === initialModeId,
  );
  return PAID_PRESETS.filter(preset => preset !== initialPreset).map(preset =>
    preset.presetKey === featuredModeId ? initialPreset : preset,
  );
}

function splitIntoColumns(presets) {
  const columnCount = Math.ceil(presets.length / 2);
  return Array.from({length: columnCount}, (_, columnIndex) =>
    presets.filter((_preset, index) => index % columnCount === columnIndex),
  );
}

const PresetTile = ({preset, onPress}) => (
  <Touchable
    aria-label={`See ${preset.name}`}
    style={styles.tile}
    onPress={onPress}>
    <ModeArtwork mode={preset} />
    <View style={styles.caption}>
      <Gradient
        colors={GRADIENTS.fadeToBackground}
        locations={SCRIM_LOCATIONS}
      />
      <AppText
        variant="label"
        isCentered
        maxFontSizeMultiplier={MAX_NAME_SCALE}
        style={styles.name}>
        {preset.name}
      </AppText>
    </View>
    <View style={styles.outline} />
  </Touchable>
);

/** The paid scenes other than the featured one, in two rows that scroll if needed. */
const LockedSceneGrid = ({initialModeId, featuredModeId, onSelect}) => {
  const isLargeText = useIsLargeText();
  const presets = listOtherPresets(initialModeId, featuredModeId);

  return (
    <View style={styles.container}>
      <AppText variant="section">
        {`Unlock it with ${formatCount(presets.length, 'more scene')}`}
      </AppText>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.columns}>
        {splitIntoColumns(presets).map((column, columnIndex) => (
          <View
            key={columnIndex}
            style={[styles.column, isLargeText && styles.wideColumn]}>
            {column.map((preset, rowIndex) => (
              <PresetTile
                key={rowIndex}
                preset={preset}
                onPress={() => onSelect(preset.presetKey)}
              />
            ))}
          </View>
        ))}
      </ScrollView>
    </View>
  );
};

export default LockedSceneGrid;
