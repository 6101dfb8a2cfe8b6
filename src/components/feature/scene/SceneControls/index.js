import {useDispatch, useSelector} from 'react-redux';
import {INTENSITY} from '../../../../constants/limits';
import {SOUNDSCAPES} from '../../../../constants/soundscapes';
import {useEngine} from '../../../../context/RuntimeContext';
import {selectActiveMode} from '../../../../stores/selectors/session';
import {updateMode} from '../../../../stores/thunks/modes';
import RowGroup from '../../../common/RowGroup';
import SliderRow from '../../../common/SliderRow';
import SwitchRow from '../../../common/SwitchRow';
import {
  convertPositionToSpeed,
  convertSpeedToPosition,
  SPEED_POSITION_RANGE,
} from './speedScale';

/** A scene's intensity, speed and soundscape. Changes apply live while it plays. */
const SceneControls = ({mode, isInset}) => {
  const dispatch = useDispatch();
  const engine = useEngine();
  const isPlaying = useSelector(
    state => selectActiveMode(state)?.id === mode.id,
  );

  const previewChanges = changes => {
    if (isPlaying) {
      engine.updateProgram(changes);
    }
  };
  const saveChanges = changes => dispatch(updateMode(mode, changes));

  return (
    <RowGroup isInset={isInset}>
      <SliderRow
        label="Intensity"
        range={INTENSITY}
        value={mode.intensity}
        onDrag={intensity => previewChanges({intensity})}
        onCommit={intensity => saveChanges({intensity})}
      />
      <SliderRow
        label="Speed"
        range={SPEED_POSITION_RANGE}
        value={convertSpeedToPosition(mode.speed)}
        formatValue={position => `${convertPositionToSpeed(position)}×`}
        onDrag={position =>
          previewChanges({speed: convertPositionToSpeed(position)})
        }
        onCommit={position =>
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
