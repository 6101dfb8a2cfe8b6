import {useMutation, useQuery} from '@tanstack/react-query';
import {useDispatch, useSelector} from 'react-redux';
import {useServices} from '../context/RuntimeContext';
import {selectIsOnline} from '../stores/selectors/device';
import {selectPurchaseStatus} from '../stores/selectors/purchase';
import {
  buyUnlock,
  restorePurchase,
  verifyPendingReceipt,
} from '../stores/thunks/purchase';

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
    mutationFn: requestType => dispatch(THUNKS_BY_REQUEST_TYPE[requestType]()),
  });

  return {
    status,
    price: priceQuery.data,
    isPriceLoading: priceQuery.isLoading,
    errorType: getErrorType({status, isOnline, request, priceQuery}),
    activeRequestType: request.isPending ? request.variables : null,
    canSendRequest: isOnline && !request.isPending,
    sendRequest: request.mutate,
    refetchPrice: () => priceQuery.refetch(),
  };
}
