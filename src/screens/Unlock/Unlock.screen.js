import {View} from 'react-native';
import AppText from '../../components/common/AppText';
import IconButton from '../../components/common/IconButton';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import ArtworkGrid from '../../components/feature/unlock/ArtworkGrid';
import BenefitList from '../../components/feature/unlock/BenefitList';
import PurchaseActions from '../../components/feature/unlock/PurchaseActions';
import {useCloseOnUnlock} from '../../hooks/useCloseOnUnlock';
import {useIosAnnouncement} from '../../hooks/useIosAnnouncement';
import {usePurchase} from '../../hooks/usePurchase';
import styles from './Unlock.style';

const HEADINGS_BY_STATUS = {
  free: {title: 'Unlock everything', subtitle: 'Pay once. No subscription.'},
  awaitingApproval: {
    title: 'Waiting for approval',
    subtitle: "Unlocks as soon as it's approved.\nYou can close this for now.",
  },
  awaitingVerification: {
    title: 'Payment received',
    subtitle: "Unlocks as soon as it's confirmed.\nYou won't be charged again.",
  },
  unlocked: {
    title: "It's all yours",
    subtitle: 'Thanks for supporting Emberbeat.',
  },
};

/** `route.params.reason`, if given, is a sentence that says why Unlock opened. */
const UnlockScreen = ({navigation, route}) => {
  const purchase = usePurchase();
  useCloseOnUnlock();
  const {title, subtitle} = HEADINGS_BY_STATUS[purchase.status];
  const reason = purchase.status === 'free' && route.params?.reason;
  useIosAnnouncement(title);
  const closeScreen = () => navigation.goBack();

  return (
    <Screen
      isFullBleed
      header={
        <ScreenHeader
          leading={
            <IconButton icon="close" label="Close" onPress={closeScreen} />
          }
        />
      }
      footer={<PurchaseActions purchase={purchase} onClose={closeScreen} />}>
      <ArtworkGrid />
      <View aria-live="polite" style={styles.heading}>
        <AppText variant="title" isCentered>
          {title}
        </AppText>
        {reason && (
          <AppText variant="lead" color="iconTint" isCentered>
            {reason}
          </AppText>
        )}
        <AppText variant="lead" isCentered>
          {subtitle}
        </AppText>
      </View>
      <BenefitList isUnlocked={purchase.status === 'unlocked'} />
    </Screen>
  );
};

export default UnlockScreen;
