import {useDispatch, useSelector} from 'react-redux';
import {useDurationForm} from '../../../../hooks/useDurationForm';
import {selectLastSleepMinutes} from '../../../../stores/selectors/sleepTimer';
import {saveModeTimer} from '../../../../stores/thunks/sleepTimer';
import Button from '../../../common/Button';
import Chip from '../../../common/Chip';
import Sheet from '../../../common/Sheet';
import DurationPicker from '../DurationPicker';
import SleepOptions from '../SleepOptions';

/** Sets or removes the `sleepMinutes` of `modeId`. */
const ModeTimerSheet = ({modeId, sleepMinutes, onClose}) => {
  const dispatch = useDispatch();
  const lastMinutes = useSelector(selectLastSleepMinutes);
  const {control, minutes, handleSubmit} = useDurationForm(
    sleepMinutes ?? lastMinutes,
  );

  const saveMinutes = nextMinutes => {
    dispatch(saveModeTimer(modeId, nextMinutes));
    onClose();
  };

  return (
    <Sheet
      title="Sleep Timer"
      description="Always use with this scene"
      headerAction={
        sleepMinutes !== null && (
          <Chip label="Remove" onPress={() => saveMinutes(null)} />
        )
      }
      footer={
        <Button
          label="Save timer"
          onPress={handleSubmit(() => saveMinutes(minutes))}
        />
      }
      onClose={onClose}>
      <DurationPicker control={control} />
      <SleepOptions />
    </Sheet>
  );
};

export default ModeTimerSheet;
