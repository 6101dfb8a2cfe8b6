import {useSelector} from 'react-redux';
import IconButton from '../../components/common/IconButton';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import ContactRow from '../../components/feature/support/ContactRow';
import BenefitList from '../../components/feature/unlock/BenefitList';
import LockedSceneGrid from '../../components/feature/unlock/LockedSceneGrid';
import {PAID_PRESETS} from '../../components/feature/unlock/paidPresets';
import PurchaseActions from '../../components/feature/unlock/PurchaseActions';
import TrialControl from '../../components/feature/unlock/TrialControl';
import UnlockHero from '../../components/feature/unlock/UnlockHero';
import {useCloseOnUnlock} from '../../hooks/useCloseOnUnlock';
import {usePurchase} from '../../hooks/usePurchase';
import {useTrial} from '../../hooks/useTrial';
import {selectModeById} from '../../stores/selectors/modes';

const HEADINGS_BY_STATUS = {
  free: {title: 'Unlock everything'},
  awaitingApproval: {
    title: 'Waiting for approval',
    subtitle:
      "Unlocks as soon as it's approved.\nIf it was declined, you can ask again.",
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

/**
 * Optional route parameters: `modeId`, the scene that led here; `reason`, a
 * sentence that names any other purpose; `featuredModeId`, the last tile pressed.
 */
const UnlockScreen = ({navigation, route}) => {
  const {modeId, reason, featuredModeId} = route.params ?? {};
  const initialModeId = modeId ?? PAID_PRESETS[0].presetKey;
  const mode = useSelector(state =>
    selectModeById(state, featuredModeId ?? initialModeId),
  );
  const {isTrialActive, toggleTrial} = useTrial(mode);
  const purchase = usePurchase();
  useCloseOnUnlock({
    modeId: mode.id,
    isTrialActive,
    isRequestPending: purchase.isRequestPending,
    isSceneEntry: !reason,
  });

  const isFree = purchase.status === 'free';
  const isUnlocked = purchase.status === 'unlocked';
  const hasSceneHeading = isFree && Boolean(featuredModeId ?? modeId);
  const heading = hasSceneHeading
    ? {title: mode.name, subtitle: mode.description}
    : HEADINGS_BY_STATUS[purchase.status];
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
      <UnlockHero mode={mode} reason={isFree && reason} {...heading} />
      {purchase.hasFailed && <ContactRow />}
      {!isUnlocked && (
        <>
          <TrialControl
            mode={mode}
            hasSceneHeading={hasSceneHeading}
            isActive={isTrialActive}
            onToggle={toggleTrial}
          />
          <LockedSceneGrid
            initialModeId={initialModeId}
            featuredModeId={mode.id}
            onSelect={presetKey =>
              navigation.setParams({featuredModeId: presetKey})
            }
          />
        </>
      )}
      <BenefitList isUnlocked={isUnlocked} />
    </Screen>
  );
};

export default UnlockScreen;
