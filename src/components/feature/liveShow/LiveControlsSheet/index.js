import Button from '../../../common/Button';
import SectionHeader from '../../../common/SectionHeader';
import Sheet from '../../../common/Sheet';
import PalettePicker from '../../palette/PalettePicker';
import SceneControls from '../../scene/SceneControls';
import BeatControls from '../BeatControls';

const LiveControlsSheet = ({mode, onClose}) => (
  <Sheet
    title="Adjust the show"
    description="Your lights change straight away."
    footer={<Button label="Done" onPress={onClose} />}
    onClose={onClose}>
    {mode.type === 'beat' ? (
      <BeatControls mode={mode} />
    ) : (
      <SceneControls modeId={mode.id} isInset />
    )}
    <SectionHeader title="Palette" />
    <PalettePicker mode={mode} isInset />
  </Sheet>
);

export default LiveControlsSheet;
