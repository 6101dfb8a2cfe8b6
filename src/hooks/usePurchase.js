import {useFocusEffect} from '@react-navigation/native';
import {useMutation, useMutationState, useQuery} from '@tanstack/react-query';
import {useCallback, useRef} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useServices} from '../context/RuntimeContext';
import {selectIsOnline} from '../stores/selectors/device';
import {selectPurchaseStatus} from '../stores/selectors/purchase';
import {buyUnlock, restorePurchase} from '../stores/thunks/purchase';
import {verifyPendingReceipt} from '../stores/thunks/purchaseVerification';
import {hideToast} from '../utils/toast';
import {waitForBilling} from '../utils/billingTimeout';

const MUTATION_KEY = ['purchaseRequest'];

const THUNKS_BY_REQUEST_TYPE = {
  buy: buyUnlock,
  restore: restorePurchase,
  verify: verifyPendingReceipt,
};

/** @returns {'offline'|'serviceDown'|'storeTimeout'|'priceFailed'|null} */
function getErrorType({status, isOnline, request, priceQuery}) {
  if (status === 'unlocked' || request.isPending) {
    return null;
  }
  if (!isOnline) {
    return 'offline';
  }
  if (request.data && request.data !== 'refused') {
    return request.data;
  }
  return status === 'free' && priceQuery.isLoadingError ? 'priceFailed' : null;
}

/**
 * The Unlock screen's state. `sendRequest` takes 'buy', 'restore' or 'verify'.
 * Leaving the screen cancels only a request that has not reached the store.
 */
export function usePurchase() {
  const dispatch = useDispatch();
  const {appLifecycle, billing} = useServices();
  const abortControllerRef = useRef(null);
  const status = useSelector(selectPurchaseStatus);
  const isOnline = useSelector(selectIsOnline);

  const priceQuery = useQuery({
    queryKey: ['unlockPrice'],
    queryFn: () => waitForBilling(billing.getPrice(), appLifecycle),
    enabled: isOnline && status === 'free',
  });
  const request = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: requestType => {
      abortControllerRef.current?.abort();
      abortControllerRef.current = new AbortController();
      const {signal} = abortControllerRef.current;
      return dispatch(THUNKS_BY_REQUEST_TYPE[requestType]({signal}));
    },
    // The previous request's error toast no longer applies.
    onMutate: hideToast,
  });
  // Includes a request that was sent before the screen was last closed.
  const pendingRequestTypes = useMutationState({
    filters: {mutationKey: MUTATION_KEY, status: 'pending'},
    select: mutation => mutation.state.variables,
  });

  useFocusEffect(
    useCallback(() => () => abortControllerRef.current?.abort(), []),
  );

  return {
    status,
    price: priceQuery.data,
    isPriceLoading: priceQuery.isLoading,
    errorType: getErrorType({status, isOnline, request, priceQuery}),
    hasFailed: status !== 'unlocked' && Boolean(request.data),
    isRequestPending: request.isPending,
    pendingRequestTypes,
    canSendRequest: isOnline && !request.isPending,
    sendRequest: request.mutate,
    refetchPrice: () => priceQuery.refetch(),
  };
}
