import {useSelector} from 'react-redux';
import {selectLightsAwaitingFinalState} from '../../../../stores/selectors/restore';
import {describeLights} from '../../../../utils/restoreMessages';
import Banner from '../../../common/Banner';

/** Names the lights for which the engine is retrying a sleep timer's final write. */
const MissedTimerNotice = () => {
  const lights = useSelector(selectLightsAwaitingFinalState);

  if (lights.length === 0) {
    return null;
  }
  return (
    <Banner
      title={`Your sleep timer couldn't reach ${describeLights(lights)}`}
      description="We keep trying while Emberbeat is open."
    />
  );
};

export default MissedTimerNotice;
