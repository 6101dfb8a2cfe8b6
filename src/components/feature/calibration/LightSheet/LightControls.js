import {useState} from 'react';
import {useSelector} from 'react-redux';
import {useTestColorPreview} from '../../../../hooks/useTestColorPreview';
import {selectUsedLights} from '../../../../stores/selectors/lights';
import {selectPreviewType} from '../../../../stores/selectors/session';
import {getLightIds} from '../../../../utils/lightFilter';
import BrightnessRangeCard from '../BrightnessRangeCard';
import ColorMatchCard from '../ColorMatchCard';
import LightTimingCard from '../LightTimingCard';

/** Returns the other color lights in the room of `subject`. */
const listReferenceLights = (lights, subject) =>
  lights.filter(
    light =>
      light.id !== subject.id &&
      light.supportsColor &&
      light.roomName === subject.roomName &&
      light.homeName === subject.homeName,
  );

/** A light's calibration controls, each previewed on the real lights. */
const LightControls = ({light, onSave}) => {
  const preview = useTestColorPreview(light.id);
  const usedLights = useSelector(selectUsedLights);
  const isPreviewing = useSelector(
    state => selectPreviewType(state) === 'testColor',
  );
  const [isMatchingColor, setIsMatchingColor] = useState(false);
  const referenceLights = listReferenceLights(usedLights, light);

  const previewBrightness = fields => {
    setIsMatchingColor(false);
    preview.showColor(fields);
  };

  const saveBrightness = changes => {
    onSave(changes);
    preview.scheduleRestore();
  };

  const previewColor = fields => {
    setIsMatchingColor(true);
    preview.showColor({
      ...fields,
      lightIds: getLightIds([light, ...referenceLights]),
    });
  };

  return (
    <>
      <BrightnessRangeCard
        light={light}
        onPreview={previewBrightness}
        onSave={saveBrightness}
      />
      <LightTimingCard light={light} onSave={onSave} />
      {light.supportsColor && (
        <ColorMatchCard
          light={light}
          referenceCount={referenceLights.length}
          isPreviewing={isPreviewing && isMatchingColor}
          onPreview={previewColor}
          onSave={onSave}
        />
      )}
    </>
  );
};

export default LightControls;
