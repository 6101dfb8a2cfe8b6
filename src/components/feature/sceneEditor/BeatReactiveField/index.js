import {useController} from 'react-hook-form';
import {useDispatch, useSelector} from 'react-redux';
import {selectMicrophoneStatus} from '../../../../stores/selectors/device';
import {requestMicrophoneAccess} from '../../../../stores/thunks/permissions';
import SwitchRow from '../../../common/SwitchRow';

const NO_MICROPHONE_NOTE = 'Moves by itself until you allow the microphone';

/** The "Follow the music" switch. Turning it on asks for the microphone if needed. */
const BeatReactiveField = ({control}) => {
  const dispatch = useDispatch();
  const {field} = useController({control, name: 'beatReactive'});
  const microphoneStatus = useSelector(selectMicrophoneStatus);
  const lacksMicrophone = field.value && microphoneStatus !== 'granted';

  const setBeatReactive = isOn => {
    field.onChange(isOn);
    if (isOn && microphoneStatus === 'undetermined') {
      dispatch(requestMicrophoneAccess());
    }
  };

  return (
    <SwitchRow
      title="Follow the music"
      subtitle={lacksMicrophone ? NO_MICROPHONE_NOTE : undefined}
      isOn={field.value}
      onChange={setBeatReactive}
    />
  );
};

export default BeatReactiveField;
