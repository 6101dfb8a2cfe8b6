import {useMutation} from '@tanstack/react-query';
import {useDispatch, useSelector} from 'react-redux';
import {useEngine} from '../../../../context/RuntimeContext';
import {selectUnrestoredLightCount} from '../../../../stores/selectors/session';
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

/** Offers to restore the snapshots that a crash or a failed write left behind. */
const RestorePrompt = () => {
  const dispatch = useDispatch();
  const engine = useEngine();
  const lightCount = useSelector(selectUnrestoredLightCount);
  const restore = useMutation({
    mutationFn: () => engine.restoreStoredSnapshots(),
    onSuccess: showRestoreResult,
  });

  if (lightCount === 0) {
    return null;
  }
  return (
    <Banner
      icon="backup-restore"
      title={`${formatCount(lightCount, 'light')} didn't go back`}
      description="The last show ended before we could finish.">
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
