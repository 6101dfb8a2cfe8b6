import {Fragment} from 'react';
import {View} from 'react-native';
import AppText from '../../components/common/AppText';
import Icon from '../../components/common/Icon';
import styles from './HomeAccess.style';

/** A breadcrumb through the phone's settings. The last of `labels` names a switch. */
const SettingsPath = ({labels}) => (
  <View accessible aria-label={labels.join(', ')} style={styles.path}>
    {labels.slice(0, -1).map(label => (
      <Fragment key={label}>
        <AppText variant="label" color="muted">
          {label}
        </AppText>
        <Icon name="chevron-right" size={16} color="muted" />
      </Fragment>
    ))}
    <AppText variant="label" color="iconTint">
      {labels.at(-1)}
    </AppText>
    <Icon name="toggle-switch" size={28} color="success" />
  </View>
);

export default SettingsPath;
