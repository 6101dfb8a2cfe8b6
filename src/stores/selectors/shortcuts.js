import {createSelector} from '@reduxjs/toolkit';
import {createStartUrl} from '../../utils/deepLinks';
import {selectDefaultModes} from './modes';

/** The pinned mode ids in pinning order, without those of deleted scenes. */
export const selectPinnedModeIds = createSelector(
  [state => state.settings.pinnedModeIds, selectDefaultModes],
  (pinnedModeIds, modes) =>
    pinnedModeIds.filter(id => modes.some(mode => mode.id === id)),
);

/** Every mode as the `shortcuts` service takes it, pinned ones first. */
export const selectShortcuts = createSelector(
  [selectDefaultModes, selectPinnedModeIds],
  (modes, pinnedModeIds) => {
    const shortcuts = modes.map(({id, name}) => ({
      id,
      name,
      url: createStartUrl(id),
      isPinned: pinnedModeIds.includes(id),
    }));
    return [
      ...pinnedModeIds.map(id =>
        shortcuts.find(shortcut => shortcut.id === id),
      ),
      ...shortcuts.filter(shortcut => !shortcut.isPinned),
    ];
  },
);
