import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {ROUTES} from '../../../../constants/routes';
import {GRADIENTS} from '../../../../constants/theme';
import {useModeAppearance} from '../../../../hooks/useModeAppearance';
import {useModeUnlockGate} from '../../../../hooks/useUnlockGate';
import {selectModeById} from '../../../../stores/selectors/modes';
import AppText from '../../../common/AppText';
import Gradient from '../../../common/Gradient';
import Icon from '../../../common/Icon';
import Touchable from '../../../common/Touchable';
import ModeArtwork from '../ModeArtwork';
import styles from './style';

const SCRIM_LOCATIONS = [0, 0.45, 1];

/** A preset's artwork tile, which opens Scene Detail, through Unlock if locked. */
const SceneTile = ({modeId, isCompact}) => {
  const mode = useModeAppearance(state => selectModeById(state, modeId));
  const navigation = useNavigation();
  const runWhenUnlocked = useModeUnlockGate();
  const openSceneDetail = unlockedModeId =>
    navigation.navigate(ROUTES.sceneDetail, {modeId: unlockedModeId});

  return (
    <Touchable
      aria-label={mode.locked ? `${mode.name}, locked` : mode.name}
      onPress={() => runWhenUnlocked(mode, openSceneDetail)}
      style={[styles.tile, isCompact ? styles.compact : styles.regular]}>
      <ModeArtwork mode={mode} />
      {mode.locked && (
        <View style={styles.lockBadge}>
          <Icon name="lock" size={15} />
        </View>
      )}
      <View style={styles.caption}>
        <Gradient
          colors={GRADIENTS.fadeToBackground}
          locations={SCRIM_LOCATIONS}
        />
        {!isCompact && <Icon name={mode.icon} size={18} />}
        <AppText
          variant={isCompact ? 'label' : 'row'}
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={styles.name}>
          {mode.name}
        </AppText>
      </View>
      <View style={styles.outline} />
    </Touchable>
  );
};

export default SceneTile;
