import {useState} from 'react';
import {View} from 'react-native';
import {clamp} from '../../../../utils/math';
import PulseView from '../PulseView';
import GradientRing from './GradientRing';
import RingContent from './RingContent';
import styles from './style';

const DIAMETER = {min: 92, max: 260};
const MAX_WIDTH_RATIO = 0.62;
// The outermost ring, at its maxScale, then fits the height.
const MAX_HEIGHT_RATIO = 0.63;
const OUTER_RINGS = [
  {sizeRatio: 1.22, opacity: 0.65, maxScale: 1.08},
  {sizeRatio: 1.43, opacity: 0.3, maxScale: 1.11},
];

/** The beat indicator: a ring in `colors` that follows `pulse` and fits the free space. */
const BeatRing = ({colors, pulse}) => {
  const [diameter, setDiameter] = useState(DIAMETER.min);

  const fitDiameter = ({nativeEvent: {layout}}) => {
    const size = Math.min(
      MAX_WIDTH_RATIO * layout.width,
      MAX_HEIGHT_RATIO * layout.height,
    );
    setDiameter(clamp(Math.round(size), DIAMETER.min, DIAMETER.max));
  };

  return (
    <View onLayout={fitDiameter} style={styles.area}>
      <View style={styles.content}>
        {OUTER_RINGS.map(({sizeRatio, opacity, maxScale}) => {
          const size = diameter * sizeRatio;
          return (
            <PulseView
              key={sizeRatio}
              pulse={pulse}
              minOpacity={0.4}
              maxScale={maxScale}
              style={styles.outerRing}>
              <View
                style={[
                  styles.outerRingBorder,
                  {width: size, height: size, opacity},
                ]}
              />
            </PulseView>
          );
        })}
        <PulseView testID="beat-indicator" pulse={pulse} maxScale={1.06}>
          <GradientRing colors={colors} diameter={diameter} />
          <RingContent diameter={diameter} />
        </PulseView>
      </View>
    </View>
  );
};

export default BeatRing;
