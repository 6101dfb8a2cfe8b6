import {useDispatch, useSelector} from 'react-redux';
import {INTENSITY, VOLUME} from '../../../../constants/limits';
import {SOUNDSCAPES} from '../../../../constants/soundscapes';
import {selectModeById} from '../../../../stores/selectors/modes';
import {updateModeSettings} from '../../../../stores/slices/modeSettings';
import {formatPercent} from '../../../../utils/text';
import RowGroup from '../../../common/RowGroup';
import SliderRow from '../../../common/SliderRow';
import SwitchRow from '../../../common/SwitchRow';
import BrightnessRow from '../../session/BrightnessRow';
import SpeedSlider from '../SpeedSlider';

/** A scene's brightness, intensity, speed and soundscape. Changes apply live while it plays. */
const SceneControls = ({modeId, isInset}) => {
  const dispatch = useDispatch();
  const mode = useSelector(state => selectModeById(state, modeId));
  const saveChanges = changes =>
    dispatch(updateModeSettings({modeId, changes}));

  return (
    // The key ends a drag when a deep link switches the mode.
    <RowGroup key={modeId} isInset={isInset}>
      <BrightnessRow isInline modeId={modeId} />
      <SliderRow
        isInline
        label="Intensity"
        range={INTENSITY}
        value={mode.intensity}
        onChange={intensity => saveChanges({intensity})}
      />
      <SpeedSlider
        isInline
        speed={mode.speed}
        onChange={speed => saveChanges({speed})}
      />
      <SwitchRow
        icon={mode.isSoundEnabled ? 'volume-high' : 'volume-off'}
        title="Soundscape"
        subtitle={SOUNDSCAPES[mode.soundscape].description}
        isOn={mode.isSoundEnabled}
        onChange={isSoundEnabled => saveChanges({isSoundEnabled})}
      />
      {mode.isSoundEnabled && (
        <SliderRow
          isInline
          label="Volume"
          range={VOLUME}
          step={5}
          value={mode.volume}
          formatValue={formatPercent}
          onChange={volume => saveChanges({volume})}
        />
      )}
    </RowGroup>
  );
};

export default SceneControls;
