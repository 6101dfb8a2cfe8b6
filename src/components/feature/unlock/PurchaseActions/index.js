import {View} from 'react-native';
import {useIsLargeText} from '../../../../hooks/useIsLargeText';
import Banner from '../../../common/Banner';
import Button from '../../../common/Button';
import styles from './style';

const BANNERS_BY_ERROR_TYPE = {
  offline: {
    icon: 'wifi-off',
    title: 'You seem to be offline',
    description: 'Reconnect, then try again.',
  },
  serviceDown: {
    icon: 'cloud-alert',
    title: 'Our service is down',
    description: 'Try again in a few minutes.',
  },
  storeTimeout: {
    icon: 'timer-sand',
    title: "The store isn't answering",
    description: "Try again. You won't pay twice.",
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

// With large text, the description would make the footer cover the screen.
const ErrorBanner = ({errorType}) => {
  const isLargeText = useIsLargeText();
  const {icon, title, description} = BANNERS_BY_ERROR_TYPE[errorType];
  return (
    <Banner
      icon={icon}
      title={title}
      description={isLargeText ? null : description}
    />
  );
};

const RequestButton = ({purchase, requestType, label, ...buttonProps}) => {
  const isBusy = purchase.pendingRequestTypes.includes(requestType);
  return (
    <Button
      label={isBusy ? BUSY_LABELS[requestType] : label}
      {...buttonProps}
      isBusy={isBusy}
      disabled={!purchase.canSendRequest}
      onPress={() => purchase.sendRequest(requestType)}
    />
  );
};

const PrimaryAction = ({purchase, onClose}) => {
  const {status, price, pendingRequestTypes} = purchase;
  if (status === 'unlocked' || status === 'awaitingApproval') {
    return <Button label="Done" onPress={onClose} />;
  }
  if (
    status === 'awaitingVerification' &&
    pendingRequestTypes.includes('buy')
  ) {
    return <Button label={BUSY_LABELS.verify} isBusy />;
  }
  if (status === 'awaitingVerification') {
    return (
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
  if (purchase.canSendRequest) {
    return <Button label="Try again" onPress={purchase.refetchPrice} />;
  }
  return <Button label="Buy" disabled />;
};

/** The Unlock screen's footer. `purchase` is the result of `usePurchase`. */
const PurchaseActions = ({purchase, onClose}) => {
  const {status, errorType} = purchase;
  // The stores report no declined approval, so a new attempt stays possible.
  const isAwaitingApproval = status === 'awaitingApproval';
  return (
    <>
      {errorType && <ErrorBanner errorType={errorType} />}
      <PrimaryAction purchase={purchase} onClose={onClose} />
      {status !== 'unlocked' && (
        <View style={styles.links}>
          {isAwaitingApproval && (
            <RequestButton
              purchase={purchase}
              variant="link"
              requestType="buy"
              label="Ask again"
            />
          )}
          <RequestButton
            purchase={purchase}
            variant="link"
            requestType="restore"
            label="Restore purchase"
          />
        </View>
      )}
    </>
  );
};

export default PurchaseActions;
