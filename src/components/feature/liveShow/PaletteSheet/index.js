import Button from '../../../common/Button';
import Sheet from '../../../common/Sheet';
import PalettePicker from '../../palette/PalettePicker';

const PaletteSheet = ({mode, onClose}) => (
  <Sheet
    title="Palette"
    description="Your lights change straight away."
    footer={<Button label="Done" onPress={onClose} />}
    onClose={onClose}>
    <PalettePicker mode={mode} isInset />
  </Sheet>
);

export default PaletteSheet;
