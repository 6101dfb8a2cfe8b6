import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {openLiveShow} from '../../../../constants/routes';
import {GRADIENTS} from '../../../../constants/theme';
import {useEngine} from '../../../../context/RuntimeContext';
import {useModeAppearance} from '../../../../hooks/useModeAppearance';
import {useSleepCountdown} from '../../../../hooks/useSleepCountdown';
import {selectEnabledLightCount} from '../../../../stores/selectors/lights';
import {
  selectCurrentMode,
  selectSessionStatus,
} from '../../../../stores/selectors/session';
import {selectSessionSummary} from '../../../../stores/selectors/sessionSummary';
import {formatCount} from '../../../../utils/text';
import AppText from '../../../common/AppText';
import Gradient from '../../../common/Gradient';
import IconButton from '../../../common/IconButton';
import Touchable from '../../../common/Touchable';
import ModeThumbnail from '../../scene/ModeThumbnail';
import styles from './style';

// Both lines fit in SIZES.sessionBar, the height that toasts keep clear of.
const MAX_LABEL_SCALE = 1.2;

function describeRunningSession(status, lightCount, countdown) {
  if (status.unresponsiveLightIds.length > 0) {
    return `${formatCount(status.unresponsiveLightIds.length, 'light')} not responding`;
  }
  const lightCountText = formatCount(lightCount, 'light');
  return countdown ? `${lightCountText} · off in ${countdown}` : lightCountText;
}

/** The minimized session, shown above the tabs. */
const ActiveSessionBar = () => {
  const navigation = useNavigation();
  const engine = useEngine();
  const mode = useModeAppearance(selectCurrentMode);
  const status = useSelector(selectSessionStatus);
  const lightCount = useSelector(selectEnabledLightCount);
  const {label: stateLabel} = useSelector(selectSessionSummary);
  const countdown = useSleepCountdown();

  if (!mode) {
    return null;
  }
  const summary =
    status.state === 'running'
      ? describeRunningSession(status, lightCount, countdown)
      : stateLabel;
  return (
    <View style={styles.bar}>
      <Gradient colors={GRADIENTS.brand} direction="right" />
      <Touchable
        aria-label={`Open ${mode.name}`}
        aria-valuetext={summary}
        onPress={() => openLiveShow(navigation)}
        style={styles.summary}>
        <ModeThumbnail mode={mode} size={46} />
        <View style={styles.labels}>
          <AppText
            variant="row"
            color="black"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_LABEL_SCALE}>
            {mode.name}
          </AppText>
          <AppText
            variant="caption"
            color="black"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
            style={styles.status}>
            {summary}
          </AppText>
        </View>
      </Touchable>
      <IconButton
        icon="stop"
        variant="filled"
        label={`Stop ${mode.name}`}
        onPress={() => engine.stopSession()}
      />
    </View>
  );
};

export default ActiveSessionBar;
