import {useForm} from 'react-hook-form';
import {parseSleepMinutes} from '../utils/sleepMinutes';

/**
 * The form state of a DurationPicker. `minutes` is null while the input is
 * invalid. `isEdited` is true once a duration is chosen, even `initialMinutes`.
 */
export function useDurationForm(initialMinutes) {
  // "1" is a prefix of valid input, so the first validation waits for a blur.
  const {control, formState, handleSubmit, watch} = useForm({
    mode: 'onTouched',
    defaultValues: {minutesText: String(initialMinutes)},
  });
  const {isDirty, touchedFields} = formState;

  return {
    control,
    handleSubmit,
    minutes: parseSleepMinutes(watch('minutesText')),
    isEdited: isDirty || touchedFields.minutesText === true,
  };
}
