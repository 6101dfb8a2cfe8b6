import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';

const LiveShowScreen = () => (
  <Screen header={<ScreenHeader title="LiveShow" hasBackButton />} />
);

export default LiveShowScreen;
