import Card from '../../../common/Card';
import ListRow from '../../../common/ListRow';
import Logo from '../../../common/Logo';

const PurchaseStatusCard = () => (
  <Card>
    <ListRow
      leading={<Logo size={40} />}
      title="Free version"
      subtitle="Pay once, keep it all"
    />
  </Card>
);

export default PurchaseStatusCard;
