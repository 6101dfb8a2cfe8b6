import {useState} from 'react';
import {
  HUE_OFFSET_DEGREES,
  SATURATION_OFFSET,
} from '../../../../constants/lightCalibration';
import SliderRow from '../../../common/SliderRow';
import SheetCard from '../SheetCard';
import BulbComparison from './BulbComparison';
import {
  DEFAULT_TEST_COLOR,
  formatRichness,
  formatTint,
  getRichnessColors,
  getScreenColor,
  getTintColors,
} from './colorMatching';
import TestColorPicker from './TestColorPicker';

/**
 * Sets a light's `hueOffset` and `saturationOffset`. A test color or a drag
 * calls `onPreview({color, calibration})`, and a release `onSave(changes)`.
 * @param {number} props.referenceCount The number of lights to compare it with.
 * @param {boolean} props.isPreviewing Whether the lights show the test color.
 */
const ColorMatchCard = ({
  light,
  referenceCount,
  isPreviewing,
  onPreview,
  onSave,
}) => {
  const [testColor, setTestColor] = useState(DEFAULT_TEST_COLOR);
  const [dragChanges, setDragChanges] = useState(null);
  const reference = referenceCount > 0 ? 'your other lights' : 'the screen';

  const selectTestColor = nextTestColor => {
    setTestColor(nextTestColor);
    onPreview({color: nextTestColor.color});
  };

  const previewChanges = calibration => {
    setDragChanges(calibration);
    onPreview({color: testColor.color, calibration});
  };

  const saveChanges = changes => {
    setDragChanges(null);
    onSave(changes);
  };

  return (
    <SheetCard
      title="Colour matching"
      description={`Pick a test colour, then slide until this light looks like ${reference}.`}>
      <BulbComparison
        name={light.name}
        color={getScreenColor(testColor, {...light, ...dragChanges})}
        referenceColor={getScreenColor(testColor)}
        referenceCount={referenceCount}
      />
      <TestColorPicker
        value={isPreviewing ? testColor : null}
        onChange={selectTestColor}
      />
      <SliderRow
        label="Tint"
        range={HUE_OFFSET_DEGREES}
        value={light.hueOffset}
        trackColors={getTintColors(testColor)}
        formatValue={hueOffset => formatTint(testColor, hueOffset)}
        onChange={hueOffset => previewChanges({hueOffset})}
        onCommit={hueOffset => saveChanges({hueOffset})}
      />
      <SliderRow
        label="Richness"
        range={SATURATION_OFFSET}
        value={light.saturationOffset}
        trackColors={getRichnessColors(testColor)}
        formatValue={formatRichness}
        onChange={saturationOffset => previewChanges({saturationOffset})}
        onCommit={saturationOffset => saveChanges({saturationOffset})}
      />
    </SheetCard>
  );
};

export default ColorMatchCard;
