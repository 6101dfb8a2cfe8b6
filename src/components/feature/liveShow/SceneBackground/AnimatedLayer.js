import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {PARTICLE_EFFECTS} from '../../../../constants/particles';
import {selectIsReduceMotionEnabled} from '../../../../stores/selectors/device';
import BurstField from '../BurstField';
import ColorField from '../ColorField';
import ParticleField from '../ParticleField';
import styles from './style';

const COLOR_FADE_MS = 900;

/** The one animated layer over a scene's artwork: particles, bursts or drifting color. */
const AnimatedLayer = ({mode: {presetKey, palette}, lightStates}) => {
  const isReduceMotionEnabled = useSelector(selectIsReduceMotionEnabled);

  if (isReduceMotionEnabled) {
    return null;
  }
  if (PARTICLE_EFFECTS[presetKey]) {
    return <ParticleField effect={PARTICLE_EFFECTS[presetKey]} />;
  }
  if (presetKey === 'fireworks') {
    return <BurstField colors={palette.colors} />;
  }
  return (
    <View style={styles.colorField}>
      <ColorField
        colors={palette.colors}
        lightStates={lightStates}
        fadeMs={COLOR_FADE_MS}
      />
    </View>
  );
};

export default AnimatedLayer;
