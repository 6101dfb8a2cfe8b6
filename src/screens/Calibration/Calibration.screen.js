import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';

const CalibrationScreen = () => (
  <Screen header={<ScreenHeader title="Calibration" hasBackButton />} />
);

export default CalibrationScreen;
