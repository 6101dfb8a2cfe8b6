import {useDispatch, useSelector} from 'react-redux';
import {selectMicrophoneStatus} from '../../../../stores/selectors/device';
import {openMicrophoneSettings} from '../../../../stores/thunks/permissions';
import Banner from '../../../common/Banner';
import Chip from '../../../common/Chip';

const MicrophonePrompt = () => {
  const dispatch = useDispatch();
  const microphoneStatus = useSelector(selectMicrophoneStatus);

  if (microphoneStatus !== 'denied') {
    return null;
  }
  return (
    <Banner
      icon="microphone-off"
      title="The microphone is off"
      description="Beat Sync needs it to hear your music. Scenes still work.">
      <Chip
        label="Open Settings"
        isSelected
        onPress={() => dispatch(openMicrophoneSettings())}
      />
    </Banner>
  );
};

export default MicrophonePrompt;
