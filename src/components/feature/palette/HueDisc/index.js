import {colord} from 'colord';
import {memo, useId} from 'react';
import Svg, {Circle, Defs, Path, RadialGradient, Stop} from 'react-native-svg';
import {COLORS} from '../../../../constants/theme';
import {getWheelPoint} from '../../../../utils/colorWheel';

const WEDGE_COUNT = 240;
const WEDGE_DEGREES = 360 / WEDGE_COUNT;
// Each wedge extends under the next ones, which hides anti-aliasing seams.
const OVERLAP_DEGREES = 6;
const VIEW_BOX_WHEEL = {center: 100, radius: 100};

function formatRimPoint(hue) {
  const {x, y} = getWheelPoint(VIEW_BOX_WHEEL, {hue, saturation: 100});
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

const WEDGES = Array.from({length: WEDGE_COUNT}, (_value, index) => {
  const hue = index * WEDGE_DEGREES;
  const endHue = Math.min(hue + OVERLAP_DEGREES, 360 + WEDGE_DEGREES / 2);
  return {
    path: `M100 100L${formatRimPoint(hue)}A100 100 0 0 1 ${formatRimPoint(endHue)}Z`,
    color: colord({h: hue + WEDGE_DEGREES / 2, s: 100, v: 100}).toHex(),
  };
});

/**
 * The color wheel's background. SVG has no conic gradient, so it is hue wedges
 * under a white radial gradient that ends at `saturatedRadius` points.
 */
const HueDisc = ({diameter, saturatedRadius}) => {
  const gradientId = useId();
  return (
    <Svg aria-hidden width={diameter} height={diameter} viewBox="0 0 200 200">
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={COLORS.white} />
          <Stop
            offset={(2 * saturatedRadius) / diameter}
            stopColor={COLORS.white}
            stopOpacity={0}
          />
        </RadialGradient>
      </Defs>
      {WEDGES.map(({path, color}) => (
        <Path key={color} d={path} fill={color} />
      ))}
      <Circle cx={100} cy={100} r={100} fill={`url(#${gradientId})`} />
    </Svg>
  );
};

export default memo(HueDisc);
