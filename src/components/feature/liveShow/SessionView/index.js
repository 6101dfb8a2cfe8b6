import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACING} from '../../../../constants/theme';
import {useBeatPulse} from '../../../../hooks/useBeatPulse';
import {useLightStates} from '../../../../hooks/useLightStates';
import BeatRing from '../BeatRing';
import ColorField from '../ColorField';
import LightPanel from '../LightPanel';
import LightWarning from '../LightWarning';
import PatternPicker from '../PatternPicker';
import SceneBackground from '../SceneBackground';
import SessionNotice from '../SessionNotice';
import styles from './style';

const BACKGROUND_FADE_MS = 220;

/** Everything on Live Show that animates, between a fixed `header` and `footer`. */
const SessionView = ({mode, header, footer, onPressPalette}) => {
  const insets = useSafeAreaInsets();
  const pulse = useBeatPulse();
  const lightStates = useLightStates();
  const {colors} = mode.palette;

  return (
    <View
      style={[
        styles.container,
        {
          paddingTop: Math.max(insets.top, SPACING.gap),
          paddingBottom: insets.bottom,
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
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}>
        <LightWarning />
        <SessionNotice />
        {mode.type === 'preset' ? (
          <View style={styles.spacer} />
        ) : (
          <BeatRing colors={colors} pulse={pulse} />
        )}
        {mode.type === 'beat' && <PatternPicker mode={mode} />}
        <LightPanel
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
