import {useDispatch, useSelector} from 'react-redux';
import {SENSITIVITY} from '../../../../constants/limits';
import {useEngine} from '../../../../context/RuntimeContext';
import {selectCalibration} from '../../../../stores/selectors/settings';
import {updateCalibration} from '../../../../stores/slices/calibration';
import SliderRow from '../../../common/SliderRow';

const SensitivityRow = () => {
  const dispatch = useDispatch();
  const engine = useEngine();
  const calibration = useSelector(selectCalibration);
  return (
    <SliderRow
      label="Sensitivity"
      range={SENSITIVITY}
      value={calibration.sensitivity}
      onDrag={sensitivity => engine.updateSettings({sensitivity})}
      onCommit={sensitivity => dispatch(updateCalibration({sensitivity}))}
    />
  );
};

export default SensitivityRow;
