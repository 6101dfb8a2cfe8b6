import {View} from 'react-native';
import {useLoopProgress} from '../../../../hooks/useLoopProgress';
import LightIndicator from '../LightIndicator';
import styles from './style';

// The fastest waveform has 11 cycles per loop: under 2 flashes per second.
const LOOP_DURATION_MS = 6000;
const PHASE_STEP = 0.38;

/**
 * Decorative bulbs that fill their parent and animate in a palette.
 * @param {{x: number, y: number, size: number}[]} props.positions One per bulb.
 * @param {string} props.motion One of MOTIONS.
 */
const LightIndicatorGroup = ({positions, colors, motion = 'drift', style}) => {
  const progress = useLoopProgress(LOOP_DURATION_MS, motion !== 'static');
  return (
    <View aria-hidden style={[styles.group, style]}>
      {positions.map((position, index) => (
        <LightIndicator
          key={index}
          {...position}
          color={colors[index % colors.length]}
          motion={motion}
          progress={progress}
          phase={index * PHASE_STEP}
        />
      ))}
    </View>
  );
};

export default LightIndicatorGroup;
