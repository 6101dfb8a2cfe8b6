import {useId} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Defs, RadialGradient, Stop} from 'react-native-svg';
import styles from './style';

// An SVG is rasterized at its layout size, so a larger disc is drawn small and scaled.
const MAX_BITMAP_SIZE = 160;

const FADE_OUT_STOPS = [
  [0, 1],
  [0.25, 0.56],
  [0.5, 0.24],
  [0.75, 0.06],
  [1, 0],
];

/**
 * A disc of `color`, `size` points wide, that by default fades out to its edge.
 * @param {number[][]} [props.stops] `[offset, opacity]` pairs from the center.
 */
const RadialFade = ({
  color,
  size,
  opacity = 1,
  stops = FADE_OUT_STOPS,
  style,
}) => {
  const gradientId = useId();
  const bitmapSize = Math.min(size, MAX_BITMAP_SIZE);
  return (
    <View style={[styles.container, {width: size, height: size}, style]}>
      <View style={{transform: [{scale: size / bitmapSize}]}}>
        <Svg width={bitmapSize} height={bitmapSize} viewBox="0 0 100 100">
          <Defs>
            <RadialGradient id={gradientId}>
              {stops.map(([offset, stopOpacity]) => (
                <Stop
                  key={offset}
                  offset={offset}
                  stopColor={color}
                  stopOpacity={opacity * stopOpacity}
                />
              ))}
            </RadialGradient>
          </Defs>
          <Circle cx={50} cy={50} r={50} fill={`url(#${gradientId})`} />
        </Svg>
      </View>
    </View>
  );
};

export default RadialFade;
