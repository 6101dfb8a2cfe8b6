import {useDispatch, useSelector} from 'react-redux';
import {useStartMode} from '../../../../hooks/useStartMode';
import {selectResumableMode} from '../../../../stores/selectors/session';
import {dismissResume} from '../../../../stores/slices/session';
import Banner from '../../../common/Banner';
import Chip from '../../../common/Chip';

const ResumePrompt = () => {
  const dispatch = useDispatch();
  const startMode = useStartMode();
  const mode = useSelector(selectResumableMode);

  if (!mode) {
    return null;
  }
  return (
    <Banner
      variant="info"
      icon={mode.icon}
      title={`Resume ${mode.name}?`}
      description="It stopped when you left the app.">
      <Chip label="Not now" onPress={() => dispatch(dismissResume())} />
      <Chip
        label="Resume"
        icon="play"
        isSelected
        onPress={() => startMode(mode.id)}
      />
    </Banner>
  );
};

export default ResumePrompt;
