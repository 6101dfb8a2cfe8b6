import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';

const PaletteEditorScreen = () => (
  <Screen header={<ScreenHeader title="PaletteEditor" hasBackButton />} />
);

export default PaletteEditorScreen;
