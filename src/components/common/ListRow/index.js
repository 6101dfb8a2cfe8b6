import {View} from 'react-native';
import {useIsLargeText} from '../../../hooks/useIsLargeText';
import AppText from '../AppText';
import Icon from '../Icon';
import IconBadge from '../IconBadge';
import Touchable from '../Touchable';
import styles from './style';

/**
 * A row with an `icon` (or a `leading` element), a title and a subtitle. With
 * `onPress` it is a button, which ends in a chevron unless `trailing` is given.
 * Large text takes the icon's width, and `value` moves under the title.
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
  const isLargeText = useIsLargeText();
  const Container = onPress ? Touchable : View;
  const valueText = value && (
    <AppText variant="caption" style={styles.value}>
      {value}
    </AppText>
  );

  return (
    <Container onPress={onPress} style={styles.row} {...containerProps}>
      {icon && !isLargeText ? <IconBadge icon={icon} /> : leading}
      <View style={styles.labels}>
        <AppText variant="row" numberOfLines={isLargeText ? undefined : 2}>
          {title}
        </AppText>
        {subtitle && <AppText variant="caption">{subtitle}</AppText>}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
      {trailing}
      {onPress && !trailing && <Icon name="chevron-right" color="muted" />}
    </Container>
  );
};

export default ListRow;
