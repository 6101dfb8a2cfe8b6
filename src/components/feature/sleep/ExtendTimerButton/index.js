import {useEngine} from '../../../../context/RuntimeContext';
import {MINUTE_MS} from '../../../../utils/sleepMinutes';
import Button from '../../../common/Button';

const EXTENSION_MINUTES = 15;

/** Ends the sleep fade and continues the session with a new deadline. */
const ExtendTimerButton = () => {
  const engine = useEngine();
  return (
    <Button
      variant="secondary"
      icon="timer-plus-outline"
      label={`${EXTENSION_MINUTES} more minutes`}
      onPress={() => engine.setSleepTimer(EXTENSION_MINUTES * MINUTE_MS)}
    />
  );
};

export default ExtendTimerButton;
