import {useNavigation} from '@react-navigation/native';
import {useSelector} from 'react-redux';
import {ROUTES} from '../../../../constants/routes';
import {useIsLargeText} from '../../../../hooks/useIsLargeText';
import {selectPurchaseStatus} from '../../../../stores/selectors/purchase';
import Chip from '../../../common/Chip';
import ListRow from '../../../common/ListRow';

/** A ListRow that opens Unlock. Before a purchase it ends in a tag, if that fits. */
const UnlockRow = rowProps => {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const status = useSelector(selectPurchaseStatus);
  const hasTag = status === 'free' && !isLargeText;
  return (
    <ListRow
      {...rowProps}
      trailing={hasTag && <Chip label="Unlock" isSelected />}
      onPress={() => navigation.navigate(ROUTES.unlock)}
    />
  );
};

export default UnlockRow;
