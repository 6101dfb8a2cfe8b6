import {useMutation, useMutationState, useQuery} from '@tanstack/react-query';
import Toast from 'react-native-toast-message';
import {useDispatch, useSelector} from 'react-redux';
import {useServices} from '../context/RuntimeContext';
import {selectIsOnline} from '../stores/selectors/device';
import {selectPurchaseStatus} from '../stores/selectors/purchase';
import {
  buyUnlock,
  restorePurchase,
  verifyPendingReceipt,
} from '../stores/thunks/purchase';

const MUTATION_KEY = ['purchaseRequest'];

const THUNKS_BY_REQUEST_TYPE = {
  buy: buyUnlock,
  restore: restorePurchase,
  verify: verifyPendingReceipt,
};

/** @returns {'offline'|'priceFailed'|null} */
function getErrorType({status, isOnline, request, priceQuery}) {
  if (status === 'unlocked' || request.isPending) {
    return null;
  }
  if (!isOnline || request.data?.isUnreachable) {
    return 'offline';
  }
  return status === 'free' && priceQuery.isLoadingError ? 'priceFailed' : null;
}

/**
 * The Unlock screen's state. `sendRequest` takes 'buy', 'restore' or 'verify';
 * a request continues after the screen closes.
 */
export function usePurchase() {
  const dispatch = useDispatch();
  const {billing} = useServices();
  const status = useSelector(selectPurchaseStatus);
  const isOnline = useSelector(selectIsOnline);

  const priceQuery = useQuery({
    queryKey: ['unlockPrice'],
    queryFn: billing.getPrice,
    enabled: isOnline && status === 'free',
  });
  const request = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: requestType => dispatch(THUNKS_BY_REQUEST_TYPE[requestType]()),
    // The previous request's error toast no longer applies.
    onMutate: () => Toast.hide(),
  });
  // Includes a request that was sent before the screen was last closed.
  const pendingRequestTypes = useMutationState({
    filters: {mutationKey: MUTATION_KEY, status: 'pending'},
    select: mutation => mutation.state.variables,
  });

  return {
    status,
    price: priceQuery.data,
    isPriceLoading: priceQuery.isLoading,
    errorType: getErrorType({status, isOnline, request, priceQuery}),
    pendingRequestTypes,
    canSendRequest: isOnline && !request.isPending,
    sendRequest: request.mutate,
    refetchPrice: () => priceQuery.refetch(),
  };
}
