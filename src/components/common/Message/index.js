import {ActivityIndicator, View} from 'react-native';
import {COLORS} from '../../../constants/theme';
import AppText from '../AppText';
import IconBadge from '../IconBadge';
import styles from './style';

/** An empty, loading or error state. `children` are its buttons. */
const Message = ({icon, isLoading, title, description, children}) => (
  <View style={styles.message}>
    {isLoading && <ActivityIndicator size="large" color={COLORS.accent} />}
    {icon && <IconBadge icon={icon} size={72} />}
    <View style={styles.labels}>
      <AppText variant="heading" isCentered>
        {title}
      </AppText>
      <AppText isCentered>{description}</AppText>
    </View>
    {children && <View style={styles.actions}>{children}</View>}
  </View>
);

export default Message;
