import {useId} from 'react';
import Svg, {Defs, RadialGradient, Rect, Stop} from 'react-native-svg';

// The center of each color after the first, in a 100 x 100 view box.
const CENTERS = [
  {cx: 5, cy: 95},
  {cx: 85, cy: 5},
  {cx: 95, cy: 95},
  {cx: 5, cy: 30},
  {cx: 55, cy: 125},
];

/** Abstract artwork that fills its parent: the first color, under a radial gradient of each other one. */
const PaletteArtwork = ({colors: [baseColor, ...accentColors]}) => {
  const idPrefix = useId();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      preserveAspectRatio="none">
      <Defs>
        {accentColors.map((color, index) => (
          <RadialGradient
            key={index}
            id={idPrefix + index}
            {...CENTERS[index]}
            r={75}
            gradientUnits="userSpaceOnUse">
            <Stop offset={0.1} stopColor={color} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </RadialGradient>
        ))}
      </Defs>
      <Rect width={100} height={100} fill={baseColor} />
      {accentColors.map((_color, index) => (
        <Rect
          key={index}
          width={100}
          height={100}
          fill={`url(#${idPrefix}${index})`}
        />
      ))}
    </Svg>
  );
};

export default PaletteArtwork;
