import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {SPACING} from '../../../../constants/theme';
import {useBeatPulse} from '../../../../hooks/useBeatPulse';
import {useContentFrame} from '../../../../hooks/useContentFrame';
import {useLightStates} from '../../../../hooks/useLightStates';
import {useToast} from '../../../../hooks/useToast';
import {selectSessionStatus} from '../../../../stores/selectors/session';
import Toast from '../../../common/Toast';
import LeaveNotice from '../../session/LeaveNotice';
import BeatRing from '../BeatRing';
import ColorField from '../ColorField';
import LightPanel from '../LightPanel';
import LightWarning from '../LightWarning';
import MicrophoneHint from '../MicrophoneHint';
import PatternPicker from '../PatternPicker';
import SceneBackground from '../SceneBackground';
import SceneForeground from '../SceneForeground';
import SessionNotice from '../SessionNotice';
import styles from './style';

const BACKGROUND_FADE_MS = 220;

/** Everything on Live Show that animates, between a fixed `header` and `footer`. */
const SessionView = ({mode, header, footer, onPressPalette}) => {
  const insets = useSafeAreaInsets();
  const {sideInset} = useContentFrame();
  const toast = useToast();
  const pulse = useBeatPulse();
  const lightStates = useLightStates();
  const colors = useSelector(
    state => selectSessionStatus(state).shuffleColors ?? mode.palette.colors,
  );

  return (
    <View
      style={[
        styles.container,
        {
          paddingTop: Math.max(insets.top, SPACING.gap),
          paddingBottom: insets.bottom,
          paddingHorizontal: sideInset,
        },
      ]}>
      {mode.type === 'beat' ? (
        <ColorField
          colors={colors}
          lightStates={lightStates}
          fadeMs={BACKGROUND_FADE_MS}
        />
      ) : (
        <SceneBackground mode={mode} pulse={pulse} lightStates={lightStates} />
      )}
      {header}
      {/* The controls are aligned to the bottom, so the free space is here. */}
      {toast && <Toast toast={toast} style={styles.toast} />}
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}>
        <LightWarning modeId={mode.id} />
        <SessionNotice />
        {mode.beatReactive && <MicrophoneHint />}
        <LeaveNotice />
        {mode.type === 'beat' ? (
          <>
            <BeatRing colors={colors} pulse={pulse} />
            <PatternPicker mode={mode} />
          </>
        ) : (
          <SceneForeground mode={mode} pulse={pulse} />
        )}
        <LightPanel
          colors={colors}
          mode={mode}
          pulse={pulse}
          lightStates={lightStates}
          onPressPalette={onPressPalette}
        />
      </ScrollView>
      {footer}
    </View>
  );
};

export default SessionView;
