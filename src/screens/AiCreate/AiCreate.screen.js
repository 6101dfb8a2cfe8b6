import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';

const AiCreateScreen = () => (
  <Screen header={<ScreenHeader title="AiCreate" hasBackButton />} />
);

export default AiCreateScreen;
