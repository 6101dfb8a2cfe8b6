import {View} from 'react-native';
import AppText from '../../../common/AppText';
import styles from './style';

/** A titled card inside a light's sheet. */
const SheetCard = ({title, description, children}) => (
  <View style={styles.card}>
    <View style={styles.labels}>
      <AppText role="heading" variant="row">
        {title}
      </AppText>
      {description && <AppText variant="caption">{description}</AppText>}
    </View>
    {children}
  </View>
);

export default SheetCard;
