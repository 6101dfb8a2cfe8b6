import {useDispatch, useSelector} from 'react-redux';
import {MAX_PINNED_MODE_COUNT} from '../../../../constants/limits';
import {useUnlockGate} from '../../../../hooks/useUnlockGate';
import {selectPinnedModeIds} from '../../../../stores/selectors/shortcuts';
import {updateSettings} from '../../../../stores/slices/settings';
import {showToast} from '../../../../utils/toast';
import Icon from '../../../common/Icon';
import ListRow from '../../../common/ListRow';
import SwitchRow from '../../../common/SwitchRow';
import ModeThumbnail from '../../scene/ModeThumbnail';

const PinnedModeRow = ({mode}) => {
  const dispatch = useDispatch();
  const runWhenUnlocked = useUnlockGate();
  const pinnedModeIds = useSelector(selectPinnedModeIds);
  const isPinned = pinnedModeIds.includes(mode.id);

  const pinMode = () => {
    if (pinnedModeIds.length >= MAX_PINNED_MODE_COUNT) {
      showToast(
        `The app icon holds ${MAX_PINNED_MODE_COUNT} modes. Turn one off first.`,
      );
      return;
    }
    dispatch(updateSettings({pinnedModeIds: [...pinnedModeIds, mode.id]}));
  };

  const unpinMode = () =>
    dispatch(
      updateSettings({
        pinnedModeIds: pinnedModeIds.filter(id => id !== mode.id),
      }),
    );

  const thumbnail = <ModeThumbnail mode={mode} />;
  if (mode.locked) {
    return (
      <ListRow
        aria-label={`${mode.name}, locked`}
        leading={thumbnail}
        title={mode.name}
        trailing={<Icon name="lock" size={18} />}
        onPress={() => runWhenUnlocked(mode.locked, pinMode)}
      />
    );
  }
  return (
    <SwitchRow
      leading={thumbnail}
      title={mode.name}
      isOn={isPinned}
      onChange={isPinned ? unpinMode : pinMode}
    />
  );
};

export default PinnedModeRow;
