import {useMutation} from '@tanstack/react-query';
import {useDispatch, useSelector} from 'react-redux';
import {useEngine} from '../../../../context/RuntimeContext';
import {selectLights} from '../../../../stores/selectors/lights';
import {selectUnrestoredLightIds} from '../../../../stores/selectors/session';
import {dismissSnapshots} from '../../../../stores/thunks/lights';
import {formatCount} from '../../../../utils/text';
import {showToast} from '../../../../utils/toast';
import Banner from '../../../common/Banner';
import Chip from '../../../common/Chip';

function showRestoreResult({failedLightIds}) {
  if (failedLightIds.length === 0) {
    showToast('Your lights are back as they were.');
  } else {
    showToast(
      `Couldn't reach ${formatCount(failedLightIds.length, 'light')}. Check the power and try again.`,
    );
  }
}

function describeLights(lightIds, lights) {
  if (lightIds.length > 1) {
    return {
      title: `${lightIds.length} lights aren't back to normal`,
      description: "We couldn't put them back after your last show.",
    };
  }
  const name = lights.find(light => light.id === lightIds[0])?.name;
  return {
    title: `${name ?? '1 light'} isn't back to normal`,
    description: "We couldn't put it back after your last show.",
  };
}

/** Offers to restore the snapshots that a crash or a failed write left behind. */
const RestorePrompt = () => {
  const dispatch = useDispatch();
  const engine = useEngine();
  const lightIds = useSelector(selectUnrestoredLightIds);
  const lights = useSelector(selectLights);
  const restore = useMutation({
    mutationKey: ['restoreSnapshots'],
    mutationFn: () => engine.restoreStoredSnapshots(),
    onSuccess: showRestoreResult,
  });

  if (lightIds.length === 0) {
    return null;
  }
  return (
    <Banner icon="backup-restore" {...describeLights(lightIds, lights)}>
      <Chip
        label="Dismiss"
        disabled={restore.isPending}
        onPress={() => dispatch(dismissSnapshots())}
      />
      <Chip
        label="Put your lights back"
        isSelected
        disabled={restore.isPending}
        onPress={() => restore.mutate()}
      />
    </Banner>
  );
};

export default RestorePrompt;
