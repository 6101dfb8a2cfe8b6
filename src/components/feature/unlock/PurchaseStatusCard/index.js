import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {ROUTES} from '../../../../navigator/config/routes';
import {selectPurchaseStatus} from '../../../../stores/selectors/purchase';
import Card from '../../../common/Card';
import Chip from '../../../common/Chip';
import ListRow from '../../../common/ListRow';
import Logo from '../../../common/Logo';

const LABELS_BY_STATUS = {
  free: {title: 'Free version', subtitle: 'Pay once, keep it all'},
  awaitingApproval: {
    title: 'Waiting for approval',
    subtitle: 'Unlocks once approved',
  },
  awaitingVerification: {
    title: 'Payment received',
    subtitle: 'Unlocks once confirmed',
  },
  unlocked: {title: 'Full version', subtitle: 'Everything is unlocked'},
};

/** The purchase status in Settings. Opens Unlock. */
const PurchaseStatusCard = () => {
  const navigation = useNavigation();
  const status = useSelector(selectPurchaseStatus);
  return (
    <Card>
      <ListRow
        {...LABELS_BY_STATUS[status]}
        leading={<Logo size={40} />}
        trailing={status === 'free' && <Chip label="Unlock" isSelected />}
        onPress={() => navigation.navigate(ROUTES.unlock)}
      />
    </Card>
  );
};

export default PurchaseStatusCard;
