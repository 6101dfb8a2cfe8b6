import {useNavigation} from '@react-navigation/native';
import {useDispatch, useSelector} from 'react-redux';
import {useEngine} from '../../../../context/RuntimeContext';
import {useDurationForm} from '../../../../hooks/useDurationForm';
import {selectSessionStatus} from '../../../../stores/selectors/session';
import {
  selectSleepMinutes,
  selectSleepTimerMode,
} from '../../../../stores/selectors/sleepTimer';
import {
  setModeSleepMinutes,
  startSleepTimer,
} from '../../../../stores/thunks/sleepTimer';
import {openLiveShow} from '../../../../utils/navigation';
import Button from '../../../common/Button';
import Chip from '../../../common/Chip';
import RowGroup from '../../../common/RowGroup';
import Sheet from '../../../common/Sheet';
import SwitchRow from '../../../common/SwitchRow';
import DurationPicker from '../DurationPicker';
import SleepOptions from '../SleepOptions';
import TimerDescription from './TimerDescription';

/** Sets, changes or cancels the timer of the current session, or else of the next one. */
const SleepTimerSheet = ({onClose}) => {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const engine = useEngine();
  const mode = useSelector(selectSleepTimerMode);
  const {sleepEndsAt, pendingSleepTimer, resumeSleepEndsAt} =
    useSelector(selectSessionStatus);
  const initialMinutes = useSelector(selectSleepMinutes);
  const {control, minutes, isEdited, handleSubmit} =
    useDurationForm(initialMinutes);
  const hasTimer =
    sleepEndsAt !== null ||
    pendingSleepTimer !== null ||
    resumeSleepEndsAt > Date.now();
  // A change of the options alone does not restart a running timer.
  const unchangedEndsAt = isEdited ? null : sleepEndsAt;
  const newTimerLabel = mode ? 'Start timer' : 'Set timer';

  const submitTimer = handleSubmit(() => {
    if (unchangedEndsAt === null) {
      dispatch(startSleepTimer(minutes));
    }
    onClose();
    // A running timer keeps the screen dark, which only Live Show can do.
    if (mode) {
      openLiveShow(navigation);
    }
  });

  const cancelTimer = () => {
    engine.setSleepTimer(null);
    onClose();
  };

  const setHasModeTimer = isOn =>
    dispatch(
      setModeSleepMinutes(mode.id, isOn ? (minutes ?? initialMinutes) : null),
    );

  return (
    <Sheet
      title="Sleep Timer"
      description={
        <TimerDescription
          minutes={minutes}
          endsAt={unchangedEndsAt}
          startsNow={mode !== undefined}
        />
      }
      headerAction={
        hasTimer && <Chip label="Cancel timer" onPress={cancelTimer} />
      }
      footer={
        <Button
          label={hasTimer ? 'Change timer' : newTimerLabel}
          onPress={submitTimer}
        />
      }
      onClose={onClose}>
      <DurationPicker control={control} />
      <SleepOptions />
      {mode && (
        <RowGroup isInset>
          <SwitchRow
            title={`Always use with ${mode.type === 'beat' ? mode.name : 'this scene'}`}
            subtitle="Its shortcut starts the timer too"
            isOn={mode.sleepMinutes !== null}
            onChange={setHasModeTimer}
          />
        </RowGroup>
      )}
    </Sheet>
  );
};

export default SleepTimerSheet;
