import {useDispatch, useSelector} from 'react-redux';
import {selectMicrophoneStatus} from '../../../../stores/selectors/device';
import {
  openMicrophoneSettings,
  requestMicrophoneAccess,
} from '../../../../stores/thunks/permissions';
import Banner from '../../../common/Banner';
import Chip from '../../../common/Chip';

const ACTIONS_BY_STATUS = {
  undetermined: {
    label: 'Allow microphone',
    createThunk: requestMicrophoneAccess,
  },
  denied: {label: 'Open Settings', createThunk: openMicrophoneSettings},
};

/** For a beat-reactive scene. Shown while it has no microphone access. */
const MicrophoneHint = () => {
  const dispatch = useDispatch();
  const action = ACTIONS_BY_STATUS[useSelector(selectMicrophoneStatus)];

  if (!action) {
    return null;
  }
  return (
    <Banner
      variant="info"
      icon="microphone-off"
      title="Not listening"
      description="This scene needs the microphone to follow your music.">
      <Chip
        label={action.label}
        isSelected
        onPress={() => dispatch(action.createThunk())}
      />
    </Banner>
  );
};

export default MicrophoneHint;
