import RowGroup from '../../../common/RowGroup';
import SectionHeader from '../../../common/SectionHeader';
import Sheet from '../../../common/Sheet';
import PalettePicker from '../../palette/PalettePicker';
import SceneControls from '../../scene/SceneControls';
import SensitivityRow from '../../session/SensitivityRow';

const LiveControlsSheet = ({mode, onClose}) => (
  <Sheet
    title="Adjust the show"
    description="Your lights change straight away."
    onClose={onClose}>
    {mode.type === 'beat' ? (
      <RowGroup isInset>
        <SensitivityRow />
      </RowGroup>
    ) : (
      <SceneControls modeId={mode.id} isInset />
    )}
    <SectionHeader title="Palette" />
    <PalettePicker mode={mode} isInset />
  </Sheet>
);

export default LiveControlsSheet;
