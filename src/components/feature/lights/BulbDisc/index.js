import {useId} from 'react';
import Svg, {Circle, Defs, RadialGradient, Stop} from 'react-native-svg';
import {COLORS} from '../../../../constants/theme';

/** A radial gradient from white at the center to `color` at the edge. */
const BulbDisc = ({color, size}) => {
  const gradientId = useId();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0.2} stopColor={COLORS.white} />
          <Stop offset={1} stopColor={color} />
        </RadialGradient>
      </Defs>
      <Circle cx={50} cy={50} r={50} fill={`url(#${gradientId})`} />
    </Svg>
  );
};

export default BulbDisc;
