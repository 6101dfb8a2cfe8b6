import {useSelector} from 'react-redux';
import {selectReduceFlashing} from '../../../../stores/selectors/settings';
import RowGroup from '../../../common/RowGroup';
import BrightnessRow from '../../session/BrightnessRow';
import SensitivityRow from '../../session/SensitivityRow';
import PaceRow from './PaceRow';

/** Beat Sync's brightness, sensitivity and pace. */
const BeatControls = ({mode}) => {
  const reduceFlashing = useSelector(selectReduceFlashing);
  return (
    <RowGroup isInset>
      <BrightnessRow modeId={mode.id} />
      <SensitivityRow />
      {!reduceFlashing && <PaceRow mode={mode} />}
    </RowGroup>
  );
};

export default BeatControls;
