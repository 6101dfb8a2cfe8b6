import ListRow from '../../../common/ListRow';

const SleepTimerRow = () => (
  <ListRow icon="timer-outline" title="Sleep Timer" value="Off" />
);

export default SleepTimerRow;
