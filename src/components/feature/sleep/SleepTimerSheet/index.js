import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {openLiveShow} from '../../../../constants/routes';
import {useEngine} from '../../../../context/RuntimeContext';
import {selectIsSessionActive} from '../../../../stores/selectors/session';
import Sheet from '../../../common/Sheet';
import SleepTimerForm from './SleepTimerForm';

/** Sets, changes or cancels the timer of the active session, or else of the next one. */
const SleepTimerSheet = ({onClose}) => {
  const navigation = useNavigation();
  const engine = useEngine();
  const startsNow = useSelector(selectIsSessionActive);

  const applyTimer = durationMs => {
    engine.setSleepTimer(durationMs);
    onClose();
    // A running timer keeps the screen dark, which only Live Show can do.
    if (startsNow && durationMs !== null) {
      openLiveShow(navigation);
    }
  };

  return (
    <Sheet
      title="Sleep Timer"
      description="The sound fades, then the lights turn off."
      onClose={onClose}>
      <SleepTimerForm onSubmit={applyTimer} />
    </Sheet>
  );
};

export default SleepTimerSheet;
