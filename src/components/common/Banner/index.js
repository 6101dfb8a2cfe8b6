import {View} from 'react-native';
import {useIosAnnouncement} from '../../../hooks/useIosAnnouncement';
import AppText from '../AppText';
import Icon from '../Icon';
import styles from './style';

/** An inline notice; `variant` is 'warning' or 'info'. `children` are its actions. */
const Banner = ({
  variant = 'warning',
  icon = 'alert',
  title,
  description,
  children,
}) => {
  useIosAnnouncement(description ? `${title}\n${description}` : title);

  return (
    <View style={[styles.banner, styles[variant]]}>
      <View accessible role="alert" aria-live="polite" style={styles.summary}>
        <Icon
          name={icon}
          color={variant === 'warning' ? 'warning' : 'iconTint'}
        />
        <View style={styles.labels}>
          <AppText variant="row">{title}</AppText>
          {description && (
            <AppText variant="caption" color="secondary">
              {description}
            </AppText>
          )}
        </View>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
};

export default Banner;
