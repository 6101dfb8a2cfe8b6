import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import Chip from '../../components/common/Chip';
import {
  resetModeSettings,
  updateModeSettings,
} from '../../stores/slices/modeSettings';
import {showToast} from '../../utils/toast';

const PRESERVED_SETTING_NAMES = ['lightIds', 'sleepMinutes'];

const selectOverrides = (state, modeId) =>
  Object.fromEntries(
    Object.entries(state.modeSettings.byModeId[modeId] ?? {}).filter(
      ([settingName]) => !PRESERVED_SETTING_NAMES.includes(settingName),
    ),
  );

/** Deletes the overrides of `modeId`, with Undo. Hidden if there are none. */
const ResetButton = ({modeId, name}) => {
  const dispatch = useDispatch();
  const overrides = useSelector(
    state => selectOverrides(state, modeId),
    shallowEqual,
  );
  const names = Object.keys(overrides);

  const resetMode = () => {
    dispatch(resetModeSettings({modeId, names}));
    showToast(`${name} is back to its defaults.`, {
      label: 'Undo',
      onPress: () => dispatch(updateModeSettings({modeId, changes: overrides})),
    });
  };

  return (
    names.length > 0 && (
      <Chip icon="restore" label="Reset to defaults" onPress={resetMode} />
    )
  );
};

export default ResetButton;
