import {useDispatch, useSelector} from 'react-redux';
import {SENSITIVITY} from '../../../../constants/limits';
import {selectCalibration} from '../../../../stores/selectors/settings';
import {updateCalibration} from '../../../../stores/slices/calibration';
import SliderRow from '../../../common/SliderRow';

const SensitivityRow = () => {
  const dispatch = useDispatch();
  const calibration = useSelector(selectCalibration);
  return (
    <SliderRow
      label="Sensitivity"
      range={SENSITIVITY}
      value={calibration.sensitivity}
      onChange={sensitivity => dispatch(updateCalibration({sensitivity}))}
    />
  );
};

export default SensitivityRow;
