import {useId} from 'react';
import Svg, {Circle, Defs, LinearGradient, Path, Stop} from 'react-native-svg';
import {COLORS} from '../../../../constants/theme';

const RADIUS = 48;
const START_ANGLE = -0.75 * Math.PI;
// Adjacent arcs overlap, which hides the anti-aliased seam between them.
const OVERLAP_ANGLE = 0.01;

const getPoint = angle => ({
  x: 50 + RADIUS * Math.cos(angle),
  y: 50 + RADIUS * Math.sin(angle),
});

function createArc(color, index, colors) {
  const arcAngle = (2 * Math.PI) / colors.length;
  const startAngle = START_ANGLE - index * arcAngle;
  return {
    start: {...getPoint(startAngle), color},
    end: {
      ...getPoint(startAngle - arcAngle - OVERLAP_ANGLE),
      color: colors[(index + 1) % colors.length],
    },
  };
}

/** A dark disc ringed by `colors`. SVG has no conic gradient, so each color starts an arc with a linear one. */
const GradientRing = ({colors, diameter}) => {
  const idPrefix = useId();
  const arcs = colors.map(createArc);
  return (
    <Svg width={diameter} height={diameter} viewBox="0 0 100 100">
      <Defs>
        {arcs.map(({start, end}, index) => (
          <LinearGradient
            key={index}
            id={idPrefix + index}
            x1={start.x}
            y1={start.y}
            x2={end.x}
            y2={end.y}
            gradientUnits="userSpaceOnUse">
            <Stop offset={0} stopColor={start.color} />
            <Stop offset={1} stopColor={end.color} />
          </LinearGradient>
        ))}
      </Defs>
      <Circle cx={50} cy={50} r={RADIUS} fill={COLORS.translucentFill} />
      {arcs.map(({start, end}, index) => (
        <Path
          key={index}
          d={`M${start.x} ${start.y}A${RADIUS} ${RADIUS} 0 0 0 ${end.x} ${end.y}`}
          fill="none"
          stroke={`url(#${idPrefix}${index})`}
          strokeWidth={3.2}
        />
      ))}
    </Svg>
  );
};

export default GradientRing;
