import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';

const PalettesScreen = () => (
  <Screen header={<ScreenHeader title="Palettes" hasBackButton />} />
);

export default PalettesScreen;
