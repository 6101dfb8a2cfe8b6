import {useSelector} from 'react-redux';
import {useEngine} from '../../../../context/RuntimeContext';
import {useStartMode} from '../../../../hooks/useStartMode';
import {selectIsAppActive} from '../../../../stores/selectors/device';
import {
  selectResumableMode,
  selectSessionStatus,
} from '../../../../stores/selectors/session';
import Banner from '../../../common/Banner';
import Chip from '../../../common/Chip';

function describeStop(sleepEndsAt) {
  const reason = 'It stopped when you left the app.';
  if (sleepEndsAt === null) {
    return reason;
  }
  return sleepEndsAt > Date.now()
    ? `${reason} Your sleep timer will carry on.`
    : `${reason} Your sleep timer has run out.`;
}

/** Offers to restart a session that ended in the background, with its sleep deadline. */
const ResumePrompt = () => {
  const engine = useEngine();
  const startMode = useStartMode();
  const mode = useSelector(selectResumableMode);
  const {resumeSleepEndsAt} = useSelector(selectSessionStatus);
  const isAppActive = useSelector(selectIsAppActive);

  // The description depends on the time of the user's return.
  if (!mode || !isAppActive) {
    return null;
  }
  return (
    <Banner
      variant="info"
      icon={mode.icon}
      title={`Resume ${mode.name}?`}
      description={describeStop(resumeSleepEndsAt)}>
      <Chip label="Not now" onPress={engine.dismissResume} />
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
