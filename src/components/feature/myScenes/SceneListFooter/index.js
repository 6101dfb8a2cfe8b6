import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {selectIsUnlocked} from '../../../../stores/selectors/freeTier';
import AppText from '../../../common/AppText';
import Icon from '../../../common/Icon';
import FreeLimitCard from '../FreeLimitCard';
import styles from './style';

const GestureHint = ({icon, label}) => (
  <View style={styles.hint}>
    <Icon name={icon} size={16} color="muted" />
    <AppText variant="caption">{label}</AppText>
  </View>
);

/**
 * Explains the rows' gestures and, on the free tier, the limit on saved scenes.
 * Screen readers skip the gestures, because they use the rows' actions instead.
 */
const SceneListFooter = ({onDelete}) => {
  const isUnlocked = useSelector(selectIsUnlocked);

  return (
    <View style={styles.footer}>
      <View aria-hidden style={styles.hints}>
        <GestureHint icon="gesture-swipe-left" label="Swipe to delete" />
        <GestureHint icon="gesture-tap-hold" label="Hold to rename" />
      </View>
      {!isUnlocked && <FreeLimitCard onDelete={onDelete} />}
    </View>
  );
};

export default SceneListFooter;
