import {useSelector} from 'react-redux';
import {selectPurchaseStatus} from '../../../../stores/selectors/purchase';
import Card from '../../../common/Card';
import Logo from '../../../common/Logo';
import UnlockRow from '../UnlockRow';

const LABELS_BY_STATUS = {
  free: {title: 'Free version', subtitle: 'Pay once, keep it all'},
  awaitingApproval: {
    title: 'Waiting for approval',
    subtitle: 'Declined? You can ask again',
  },
  awaitingVerification: {
    title: 'Payment received',
    subtitle: 'Unlocks once confirmed',
  },
  unlocked: {title: 'Full version', subtitle: 'Everything is unlocked'},
};

/** The purchase status in Settings. Opens Unlock. */
const PurchaseStatusCard = () => {
  const status = useSelector(selectPurchaseStatus);
  return (
    <Card>
      <UnlockRow {...LABELS_BY_STATUS[status]} leading={<Logo size={40} />} />
    </Card>
  );
};

export default PurchaseStatusCard;
