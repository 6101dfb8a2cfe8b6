import {useDispatch, useSelector} from 'react-redux';
import {useModeUnlockGate} from '../../../../hooks/useUnlockGate';
import {selectPinnedModeIds} from '../../../../stores/selectors/shortcuts';
import {pinMode, unpinMode} from '../../../../stores/thunks/shortcuts';
import Icon from '../../../common/Icon';
import ListRow from '../../../common/ListRow';
import SwitchRow from '../../../common/SwitchRow';
import ModeThumbnail from '../../scene/ModeThumbnail';

const PinnedModeRow = ({mode}) => {
  const dispatch = useDispatch();
  const runWhenUnlocked = useModeUnlockGate();
  const isPinned = useSelector(selectPinnedModeIds).includes(mode.id);
  const setIsPinned = isOn =>
    dispatch(isOn ? pinMode(mode.id) : unpinMode(mode.id));

  const thumbnail = <ModeThumbnail mode={mode} />;
  if (mode.locked) {
    return (
      <ListRow
        aria-label={`${mode.name}, locked`}
        leading={thumbnail}
        title={mode.name}
        trailing={<Icon name="lock" size={18} />}
        onPress={() =>
          runWhenUnlocked(
            mode,
            () => setIsPinned(true),
            `Unlock to pin ${mode.name}.`,
          )
        }
      />
    );
  }
  return (
    <SwitchRow
      leading={thumbnail}
      title={mode.name}
      isOn={isPinned}
      onChange={setIsPinned}
    />
  );
};

export default PinnedModeRow;
