import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';

const ShortcutsScreen = () => (
  <Screen header={<ScreenHeader title="Shortcuts" hasBackButton />} />
);

export default ShortcutsScreen;
