import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {FREE_SAVED_SCENE_COUNT} from '../../../../constants/limits';
import {ROUTES} from '../../../../navigator/config/routes';
import {selectIsUnlocked} from '../../../../stores/selectors/freeTier';
import {selectSavedSceneCount} from '../../../../stores/selectors/scenes';
import AppText from '../../../common/AppText';
import Card from '../../../common/Card';
import Chip from '../../../common/Chip';
import Icon from '../../../common/Icon';
import ListRow from '../../../common/ListRow';
import styles from './style';

const GestureHint = ({icon, label}) => (
  <View style={styles.hint}>
    <Icon name={icon} size={16} color="muted" />
    <AppText variant="caption">{label}</AppText>
  </View>
);

/** Explains the rows' gestures and, on the free tier, the limit on saved scenes. */
const SceneListFooter = () => {
  const navigation = useNavigation();
  const isUnlocked = useSelector(selectIsUnlocked);
  const sceneCount = useSelector(selectSavedSceneCount);

  return (
    <View style={styles.footer}>
      <View style={styles.hints}>
        <GestureHint icon="gesture-swipe-left" label="Swipe to delete" />
        <GestureHint icon="gesture-tap-hold" label="Hold to rename" />
      </View>
      {!isUnlocked && (
        <Card style={styles.freeLimit}>
          <ListRow
            title={`${sceneCount} of ${FREE_SAVED_SCENE_COUNT} free scenes`}
            subtitle="Unlock to save as many as you like"
            trailing={
              <Chip
                label="Unlock"
                isSelected
                onPress={() => navigation.navigate(ROUTES.unlock)}
              />
            }
          />
        </Card>
      )}
    </View>
  );
};

export default SceneListFooter;
