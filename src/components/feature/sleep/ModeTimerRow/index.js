import {useState} from 'react';
import {useSelector} from 'react-redux';
import {selectModeById} from '../../../../stores/selectors/modes';
import Card from '../../../common/Card';
import ListRow from '../../../common/ListRow';
import ModeTimerSheet from './ModeTimerSheet';

/** Shows and edits the sleep timer that each start of `modeId` sets. */
const ModeTimerRow = ({modeId}) => {
  const sleepMinutes = useSelector(
    state => selectModeById(state, modeId).sleepMinutes,
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const value = sleepMinutes === null ? 'Off' : `${sleepMinutes} min`;

  return (
    <Card>
      <ListRow
        icon="timer-outline"
        title="Sleep Timer"
        subtitle="Every time it starts"
        value={value}
        aria-label="Sleep Timer for this scene"
        aria-valuetext={value}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ModeTimerSheet
          modeId={modeId}
          sleepMinutes={sleepMinutes}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
};

export default ModeTimerRow;
