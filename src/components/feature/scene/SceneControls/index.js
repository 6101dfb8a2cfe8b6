import {useDispatch, useSelector} from 'react-redux';
import {INTENSITY} from '../../../../constants/limits';
import {SOUNDSCAPES} from '../../../../constants/soundscapes';
import {selectModeById} from '../../../../stores/selectors/modes';
import {updateModeSettings} from '../../../../stores/slices/modeSettings';
import RowGroup from '../../../common/RowGroup';
import SliderRow from '../../../common/SliderRow';
import SwitchRow from '../../../common/SwitchRow';
import {
  convertPositionToSpeed,
  convertSpeedToPosition,
  SPEED_POSITION_RANGE,
} from './speedScale';

/** A scene's intensity, speed and soundscape. Changes apply live while it plays. */
const SceneControls = ({modeId, isInset}) => {
  const dispatch = useDispatch();
  const mode = useSelector(state => selectModeById(state, modeId));
  const saveChanges = changes =>
    dispatch(updateModeSettings({modeId, changes}));

  return (
    // The key ends a drag when a deep link switches the mode.
    <RowGroup key={modeId} isInset={isInset}>
      <SliderRow
        label="Intensity"
        range={INTENSITY}
        value={mode.intensity}
        onChange={intensity => saveChanges({intensity})}
      />
      <SliderRow
        label="Speed"
        range={SPEED_POSITION_RANGE}
        value={convertSpeedToPosition(mode.speed)}
        formatValue={position => `${convertPositionToSpeed(position)}×`}
        onChange={position =>
          saveChanges({speed: convertPositionToSpeed(position)})
        }
      />
      <SwitchRow
        icon={mode.isSoundEnabled ? 'volume-high' : 'volume-off'}
        title="Soundscape"
        subtitle={SOUNDSCAPES[mode.soundscape].description}
        isOn={mode.isSoundEnabled}
        onChange={isSoundEnabled => saveChanges({isSoundEnabled})}
      />
    </RowGroup>
  );
};

export default SceneControls;
