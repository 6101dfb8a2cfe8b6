import Banner from '../../../common/Banner';
import Button from '../../../common/Button';

const BANNERS_BY_ERROR_TYPE = {
  offline: {
    icon: 'wifi-off',
    title: 'You seem to be offline',
    description: 'Reconnect, then try again.',
  },
  priceFailed: {
    title: "Couldn't get the price",
    description: "The store isn't answering just now.",
  },
};

const BUSY_LABELS = {
  buy: 'Buying…',
  restore: 'Restoring…',
  verify: 'Confirming…',
};

const RequestButton = ({purchase, requestType, label, variant}) => {
  const isBusy = purchase.activeRequestType === requestType;
  return (
    <Button
      label={isBusy ? BUSY_LABELS[requestType] : label}
      variant={variant}
      isBusy={isBusy}
      disabled={!purchase.canSendRequest}
      onPress={() => purchase.sendRequest(requestType)}
    />
  );
};

const MainButton = ({purchase}) => {
  const {status, price, activeRequestType} = purchase;
  if (status === 'awaitingVerification') {
    return activeRequestType === 'buy' ? (
      <Button label={BUSY_LABELS.verify} isBusy />
    ) : (
      <RequestButton
        purchase={purchase}
        requestType="verify"
        label="Try again"
      />
    );
  }
  if (price) {
    return (
      <RequestButton
        purchase={purchase}
        requestType="buy"
        label={`Buy for ${price}`}
      />
    );
  }
  if (purchase.isPriceLoading) {
    return <Button label="Getting the price…" isBusy />;
  }
  return purchase.canSendRequest ? (
    <Button label="Try again" onPress={purchase.refetchPrice} />
  ) : (
    <Button label="Buy" disabled />
  );
};

/** The Unlock screen's footer. `purchase` is the result of `usePurchase`. */
const PurchaseActions = ({purchase, onClose}) => {
  const {status, errorType} = purchase;
  const doneButton = <Button label="Done" onPress={onClose} />;
  if (status === 'unlocked') {
    return doneButton;
  }

  // The stores report no declined approval, so a new attempt stays possible.
  const isAwaitingApproval = status === 'awaitingApproval';
  return (
    <>
      {errorType && <Banner {...BANNERS_BY_ERROR_TYPE[errorType]} />}
      {isAwaitingApproval ? doneButton : <MainButton purchase={purchase} />}
      <RequestButton
        purchase={purchase}
        variant="secondary"
        requestType={isAwaitingApproval ? 'buy' : 'restore'}
        label={isAwaitingApproval ? 'Try again' : 'Restore purchase'}
      />
    </>
  );
};

export default PurchaseActions;
