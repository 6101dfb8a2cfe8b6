import {useDispatch, useSelector} from 'react-redux';
import {useEngine} from '../../../../context/RuntimeContext';
import {useStartMode} from '../../../../hooks/useStartMode';
import {selectIsAppActive} from '../../../../stores/selectors/device';
import {
  selectResumableMode,
  selectResumeSleepEndsAt,
} from '../../../../stores/selectors/session';
import {dismissResume} from '../../../../stores/slices/session';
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
  const dispatch = useDispatch();
  const engine = useEngine();
  const startMode = useStartMode();
  const mode = useSelector(selectResumableMode);
  const sleepEndsAt = useSelector(selectResumeSleepEndsAt);
  const isAppActive = useSelector(selectIsAppActive);

  const resumeSession = () => {
    if (sleepEndsAt !== null && sleepEndsAt > Date.now()) {
      engine.setSleepTimer(sleepEndsAt - Date.now());
    }
    startMode(mode.id);
  };

  // The description depends on the time of the user's return.
  if (!mode || !isAppActive) {
    return null;
  }
  return (
    <Banner
      variant="info"
      icon={mode.icon}
      title={`Resume ${mode.name}?`}
      description={describeStop(sleepEndsAt)}>
      <Chip label="Not now" onPress={() => dispatch(dismissResume())} />
      <Chip label="Resume" icon="play" isSelected onPress={resumeSession} />
    </Banner>
  );
};

export default ResumePrompt;
