import {useWindowDimensions, View} from 'react-native';
import {MIN_BRIGHTNESS} from '../../../../constants/lightCalibration';
import {BRIGHTNESS_CAP} from '../../../../constants/limits';
import {useContentFrame} from '../../../../hooks/useContentFrame';
import {formatPercent} from '../../../../utils/text';
import SliderRow from '../../../common/SliderRow';
import SheetCard from '../SheetCard';
import styles from './style';

const BRIGHTNESS_CAP_STEP = 5;
// The smallest difference between `minBrightness` and `brightnessCap`, in percent.
const MIN_RANGE_SIZE = 5;
// In points, at a font scale of 1.
const MIN_TWO_COLUMN_WIDTH = 320;

const DIMMEST_COLOR = {brightness: 0};
const BRIGHTEST_COLOR = {brightness: 100};

const getHighestMinBrightness = brightnessCap =>
  Math.min(MIN_BRIGHTNESS.max, brightnessCap - MIN_RANGE_SIZE);

/**
 * Sets a light's `minBrightness` and `brightnessCap`. A drag calls
 * `onPreview({color, calibration})` on each move, then `onSave(changes)`.
 */
const BrightnessRangeCard = ({light, onPreview, onSave}) => {
  const {fontScale} = useWindowDimensions();
  const isSideBySide =
    useContentFrame().width >= MIN_TWO_COLUMN_WIDTH * fontScale;
  const getCapChanges = brightnessCap => ({
    brightnessCap,
    minBrightness: Math.min(
      light.minBrightness,
      getHighestMinBrightness(brightnessCap),
    ),
  });

  return (
    <SheetCard title="Brightness range">
      <View style={isSideBySide && styles.columns}>
        <View style={isSideBySide && styles.column}>
          <SliderRow
            label="Lowest"
            range={{
              min: MIN_BRIGHTNESS.min,
              max: getHighestMinBrightness(light.brightnessCap),
            }}
            value={light.minBrightness}
            formatValue={formatPercent}
            onChange={minBrightness =>
              onPreview({color: DIMMEST_COLOR, calibration: {minBrightness}})
            }
            onCommit={minBrightness => onSave({minBrightness})}
          />
        </View>
        <View style={isSideBySide && styles.column}>
          <SliderRow
            label="Highest"
            range={BRIGHTNESS_CAP}
            step={BRIGHTNESS_CAP_STEP}
            value={light.brightnessCap}
            formatValue={formatPercent}
            onChange={brightnessCap =>
              onPreview({
                color: BRIGHTEST_COLOR,
                calibration: getCapChanges(brightnessCap),
              })
            }
            onCommit={brightnessCap => onSave(getCapChanges(brightnessCap))}
          />
        </View>
      </View>
    </SheetCard>
  );
};

export default BrightnessRangeCard;
