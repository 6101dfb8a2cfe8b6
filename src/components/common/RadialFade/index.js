import {useId} from 'react';
import Svg, {Circle, Defs, RadialGradient, Stop} from 'react-native-svg';

/** A disc of `color`, `size` points wide, that fades out towards its edge. */
const RadialFade = ({color, size, opacity = 1}) => {
  const gradientId = useId();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={color} stopOpacity={opacity} />
          <Stop offset={0.25} stopColor={color} stopOpacity={opacity * 0.56} />
          <Stop offset={0.5} stopColor={color} stopOpacity={opacity * 0.24} />
          <Stop offset={0.75} stopColor={color} stopOpacity={opacity * 0.06} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={50} cy={50} r={50} fill={`url(#${gradientId})`} />
    </Svg>
  );
};

export default RadialFade;
