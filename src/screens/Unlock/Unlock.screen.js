import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';

const UnlockScreen = () => (
  <Screen header={<ScreenHeader title="Unlock" hasBackButton />} />
);

export default UnlockScreen;
