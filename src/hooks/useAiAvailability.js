import {useMutation, useQuery} from '@tanstack/react-query';
import {useSelector} from 'react-redux';
import {AVAILABILITY_TIMEOUT_MS} from '../constants/sceneAi';
import {useServices} from '../context/RuntimeContext';
import {selectIsAppActive} from '../stores/selectors/device';
import {rejectAfterTimeout} from '../utils/promises';

const DOWNLOAD_POLL_INTERVAL_MS = 3000;

function getAvailabilityStatus(query, download) {
  if (download.isPending) {
    return 'downloading';
  }
  if (query.isError) {
    return query.isFetching ? 'checking' : 'checkFailed';
  }
  if (query.data === 'downloadable' && download.isError) {
    return 'downloadFailed';
  }
  return query.data ?? 'checking';
}

/**
 * Tracks the on-device model. `status` is a result of `sceneAi.getAvailability`,
 * or 'checking', 'checkFailed' or 'downloadFailed'.
 */
export function useAiAvailability() {
  const {sceneAi} = useServices();
  const isAppActive = useSelector(selectIsAppActive);

  const query = useQuery({
    queryKey: ['sceneAiAvailability'],
    queryFn: () =>
      rejectAfterTimeout(sceneAi.getAvailability(), AVAILABILITY_TIMEOUT_MS),
    // Enabling a query refetches it, so every return to the app checks again.
    enabled: isAppActive,
    refetchInterval: ({state}) =>
      state.data === 'downloading' && DOWNLOAD_POLL_INTERVAL_MS,
  });
  const refreshStatus = () => query.refetch();
  const download = useMutation({
    mutationKey: ['downloadModel'],
    mutationFn: () => sceneAi.downloadModel(),
    onSettled: refreshStatus,
  });

  return {
    status: getAvailabilityStatus(query, download),
    refreshStatus,
    downloadModel: () => download.mutate(),
  };
}
