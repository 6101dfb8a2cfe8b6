import {MAX_PINNED_MODE_COUNT} from '../../constants/limits';
import {showToast} from '../../utils/toast';
import {selectPinnedModeIds} from '../selectors/shortcuts';
import {updateSettings} from '../slices/settings';

/** Pins `modeId`, or shows a toast if MAX_PINNED_MODE_COUNT modes are pinned. */
export const pinMode = modeId => (dispatch, getState) => {
  const pinnedModeIds = selectPinnedModeIds(getState());
  if (pinnedModeIds.length >= MAX_PINNED_MODE_COUNT) {
    showToast(
      `You can pin up to ${MAX_PINNED_MODE_COUNT} modes. Turn one off first.`,
    );
    return;
  }
  dispatch(updateSettings({pinnedModeIds: [...pinnedModeIds, modeId]}));
};

export const unpinMode = modeId => (dispatch, getState) => {
  const pinnedModeIds = selectPinnedModeIds(getState()).filter(
    id => id !== modeId,
  );
  dispatch(updateSettings({pinnedModeIds}));
};
