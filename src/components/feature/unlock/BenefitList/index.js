import {View} from 'react-native';
import AppText from '../../../common/AppText';
import Icon from '../../../common/Icon';
import {PAID_PRESETS} from '../paidPresets';
import styles from './style';

const FEATURE_BENEFITS = [
  {icon: 'creation', title: 'Unlimited My Scenes', detail: 'keep every look'},
  {icon: 'palette', title: 'Your own palettes', detail: 'up to six colours'},
];

const LOCKED_BENEFITS = [
  ...FEATURE_BENEFITS,
  {icon: 'check-decagram', title: 'Pay once', detail: 'no subscription'},
];

const UNLOCKED_BENEFITS = [
  {
    icon: 'view-grid',
    title: `${PAID_PRESETS.length} more scenes`,
    detail: 'ready to play',
  },
  ...FEATURE_BENEFITS,
];

const BenefitList = ({isUnlocked}) => (
  <View style={styles.list}>
    {(isUnlocked ? UNLOCKED_BENEFITS : LOCKED_BENEFITS).map(
      ({icon, title, detail}) => (
        <View key={title} style={styles.row}>
          <Icon name={icon} size={20} />
          <AppText color="muted" style={styles.text}>
            <AppText variant="row">{title}</AppText>
            {` · ${detail}`}
          </AppText>
        </View>
      ),
    )}
  </View>
);

export default BenefitList;
