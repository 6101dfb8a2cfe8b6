import {useMutation} from '@tanstack/react-query';
import {useSelector} from 'react-redux';
import {useEngine} from '../../../../context/RuntimeContext';
import {
  selectDimmedLights,
  selectUnrestoredLights,
} from '../../../../stores/selectors/restore';
import {
  describeLights,
  getChangedMessage,
  getDimmedMessage,
  getUnrestoredMessage,
} from '../../../../utils/restoreMessages';
import {showToast} from '../../../../utils/toast';
import Banner from '../../../common/Banner';
import Chip from '../../../common/Chip';
import RestoreProgress from '../RestoreProgress';

/** A banner that restores or dismisses the unrestored and dimmed lights. */
const RestorePrompt = () => {
  const engine = useEngine();
  const unrestoredLights = useSelector(selectUnrestoredLights);
  const dimmedLights = useSelector(selectDimmedLights);
  const lights = [...unrestoredLights, ...dimmedLights];

  const showResult = ({failedLightIds, changedLightIds}, requestedLights) => {
    const findLights = lightIds =>
      requestedLights.filter(light => lightIds.includes(light.id));
    const failedLights = findLights(failedLightIds);
    const changedLights = findLights(changedLightIds);
    if (failedLights.length > 0) {
      showToast(
        `Couldn't reach ${describeLights(failedLights)}. Check the power and try again.`,
      );
    } else if (changedLights.length > 0) {
      showToast(getChangedMessage(changedLights));
    } else if (!engine.getStatus().hasLightControl) {
      showToast('Your lights are back as they were.');
    }
  };
  const restore = useMutation({
    mutationKey: ['restoreSnapshots'],
    mutationFn: () => engine.restoreStoredSnapshots(),
    onSuccess: showResult,
  });

  if (lights.length === 0) {
    return null;
  }
  const bannerProps =
    unrestoredLights.length > 0
      ? {icon: 'backup-restore', ...getUnrestoredMessage(lights)}
      : {
          variant: 'info',
          icon: 'weather-sunset-up',
          ...getDimmedMessage(lights),
        };
  if (restore.isPending) {
    const totalCount = Math.max(restore.variables.length, lights.length);
    return (
      <Banner {...bannerProps}>
        <RestoreProgress
          doneCount={totalCount - lights.length}
          totalCount={totalCount}
        />
      </Banner>
    );
  }
  return (
    <Banner {...bannerProps}>
      <Chip label="Dismiss" onPress={() => engine.dismissStoredSnapshots()} />
      <Chip
        label="Put your lights back"
        isSelected
        onPress={() => restore.mutate(lights)}
      />
    </Banner>
  );
};

export default RestorePrompt;
