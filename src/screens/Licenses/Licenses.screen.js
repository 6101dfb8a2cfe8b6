import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';

const LicensesScreen = () => (
  <Screen header={<ScreenHeader title="Licenses" hasBackButton />} />
);

export default LicensesScreen;
