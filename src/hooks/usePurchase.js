import {useFocusEffect} from '@react-navigation/native';
import {useMutation, useMutationState, useQuery} from '@tanstack/react-query';
import {useCallback, useEffect, useRef, useState} from 'react';
import {useSelector, useStore} from 'react-redux';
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
function getErrorType({status, isOnline, request, failure, priceQuery}) {
  if (status === 'unlocked' || request.isPending) {
    return null;
  }
  if (!isOnline) {
    return 'offline';
  }
  if (failure && failure !== 'refused') {
    return failure;
  }
  return status === 'free' && priceQuery.isLoadingError ? 'priceFailed' : null;
}

/**
 * Returns the PurchaseFailure of the latest request, which can date from before
 * the screen opened. Returns null if it settled before that, or before `status`
 * or `isOnline` changed.
 */
function useLatestFailure(status, isOnline) {
  const result = useMutationState({
    filters: {mutationKey: MUTATION_KEY},
    select: mutation => mutation.state.data,
  }).at(-1);
  const [minSettledAt, setMinSettledAt] = useState(Infinity);

  useEffect(() => setMinSettledAt(performance.now()), [isOnline]);

  const isCurrent =
    result?.status === status && result.settledAt >= minSettledAt;
  return isCurrent ? result.failure : null;
}

/**
 * The Unlock screen's state. `sendRequest` takes 'buy', 'restore' or 'verify'.
 * Leaving the screen cancels only a request that has not reached the store.
 */
export function usePurchase() {
  const {dispatch, getState} = useStore();
  const {appLifecycle, billing} = useServices();
  const abortControllerRef = useRef(null);
  const status = useSelector(selectPurchaseStatus);
  const isOnline = useSelector(selectIsOnline);
  const failure = useLatestFailure(status, isOnline);

  const priceQuery = useQuery({
    queryKey: ['unlockPrice'],
    queryFn: () => waitForBilling(billing.getPrice(), appLifecycle),
    enabled: isOnline && status === 'free',
  });
  const request = useMutation({
    mutationKey: MUTATION_KEY,
    mutationFn: async requestType => {
      abortControllerRef.current?.abort();
      abortControllerRef.current = new AbortController();
      const {signal} = abortControllerRef.current;
      return {
        failure: await dispatch(THUNKS_BY_REQUEST_TYPE[requestType]({signal})),
        status: selectPurchaseStatus(getState()),
        settledAt: performance.now(),
      };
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
    errorType: getErrorType({status, isOnline, request, failure, priceQuery}),
    hasFailed: status !== 'unlocked' && Boolean(failure),
    isRequestPending: request.isPending,
    pendingRequestTypes,
    canSendRequest: isOnline && !request.isPending,
    sendRequest: request.mutate,
    refetchPrice: () => priceQuery.refetch(),
  };
}
