import {useController, useForm} from 'react-hook-form';
import {useSelector} from 'react-redux';
import {SLEEP_MINUTES} from '../../../../constants/limits';
import {
  selectIsSessionActive,
  selectSessionStatus,
} from '../../../../stores/selectors/session';
import {
  convertToSleepMinutes,
  MINUTE_MS,
  parseSleepMinutes,
} from '../../../../utils/sleepMinutes';
import Button from '../../../common/Button';
import CustomDurationField from '../CustomDurationField';
import DurationPresets from '../DurationPresets';
import SleepTimerSummary from '../SleepTimerSummary';

const MINUTES_RULES = {
  validate: text =>
    parseSleepMinutes(text) !== null ||
    `Enter whole minutes, from ${SLEEP_MINUTES.min} to ${SLEEP_MINUTES.max}`,
};

const getRemainingMs = ({sleepEndsAt, pendingSleepTimer}) =>
  sleepEndsAt === null
    ? (pendingSleepTimer?.durationMs ?? null)
    : sleepEndsAt - Date.now();

/** Calls `onSubmit` with the chosen duration in ms, or with null to cancel the timer. */
const SleepTimerForm = ({onSubmit}) => {
  const startsNow = useSelector(selectIsSessionActive);
  const remainingMs = getRemainingMs(useSelector(selectSessionStatus));
  const hasTimer = remainingMs !== null;
  const initialMinutes = hasTimer
    ? convertToSleepMinutes(remainingMs)
    : SLEEP_MINUTES.default;

  // "1" is a prefix of valid input, so the first validation waits for a blur.
  const {control, handleSubmit} = useForm({
    mode: 'onTouched',
    defaultValues: {minutesText: String(initialMinutes)},
  });
  const {field, fieldState} = useController({
    control,
    name: 'minutesText',
    rules: MINUTES_RULES,
  });
  const minutes = parseSleepMinutes(field.value);
  const setMinutes = nextMinutes => field.onChange(String(nextMinutes));
  const submitForm = handleSubmit(() => onSubmit(minutes * MINUTE_MS));
  const newTimerLabel = startsNow ? 'Start timer' : 'Set timer';

  return (
    <>
      <DurationPresets selectedMinutes={minutes} onSelect={setMinutes} />
      <CustomDurationField
        field={field}
        hasError={fieldState.invalid}
        onStep={setMinutes}
        onSubmit={submitForm}
      />
      <SleepTimerSummary
        minutes={minutes}
        startsNow={startsNow}
        errorMessage={fieldState.error?.message}
      />
      <Button
        label={hasTimer ? 'Change timer' : newTimerLabel}
        onPress={submitForm}
      />
      {hasTimer && (
        <Button
          variant="secondary"
          label="Cancel timer"
          onPress={() => onSubmit(null)}
        />
      )}
    </>
  );
};

export default SleepTimerForm;
