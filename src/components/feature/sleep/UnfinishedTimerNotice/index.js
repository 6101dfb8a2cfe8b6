import {useDispatch, useSelector} from 'react-redux';
import {selectWasSleepTimerAborted} from '../../../../stores/selectors/sleepTimer';
import {updateSettings} from '../../../../stores/slices/settings';
import Banner from '../../../common/Banner';
import Chip from '../../../common/Chip';

/** Reports that the app's process ended during a sleep timer or its fade. */
const UnfinishedTimerNotice = () => {
  const dispatch = useDispatch();
  const dismissNotice = () =>
    dispatch(updateSettings({hasUnfinishedSleepTimer: false}));

  return (
    useSelector(selectWasSleepTimerAborted) && (
      <Banner
        variant="info"
        icon="timer-off-outline"
        title="Your sleep timer didn't finish"
        description="Emberbeat closed while it was running.">
        <Chip label="Got it" onPress={dismissNotice} />
      </Banner>
    )
  );
};

export default UnfinishedTimerNotice;
