import {View} from 'react-native';
import AppText from '../AppText';
import Icon from '../Icon';
import IconBadge from '../IconBadge';
import Touchable from '../Touchable';
import styles from './style';

/**
 * A row with an `icon` (or a `leading` element), a title and a subtitle. With
 * `onPress` it is a button, which ends in a chevron unless `trailing` is given.
 */
const ListRow = ({
  icon,
  leading,
  title,
  subtitle,
  value,
  trailing,
  onPress,
  ...containerProps
}) => {
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={styles.row} {...containerProps}>
      {icon ? <IconBadge icon={icon} /> : leading}
      <View style={styles.labels}>
        <AppText variant="row" numberOfLines={2}>
          {title}
        </AppText>
        {subtitle && <AppText variant="caption">{subtitle}</AppText>}
      </View>
      {value && (
        <AppText variant="caption" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
      {onPress && !trailing && <Icon name="chevron-right" color="muted" />}
    </Container>
  );
};

export default ListRow;
