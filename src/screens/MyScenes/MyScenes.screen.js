import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';

const MyScenesScreen = () => (
  <Screen header={<ScreenHeader title="MyScenes" />} />
);

export default MyScenesScreen;
