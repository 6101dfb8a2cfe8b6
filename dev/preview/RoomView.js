import {colord} from 'colord';
import {useEffect, useReducer} from 'react';
import {COLORS} from '../../src/constants/theme';
import furnitureImage from './furniture.svg';

// Coordinates in furniture.svg, by light id.
const POSITIONS = {
  sofa: {cx: 62, cy: 168},
  shelf: {cx: 212, cy: 118},
  ceiling: {cx: 345, cy: 78},
  tv: {cx: 470, cy: 160},
  corner: {cx: 612, cy: 262},
  bedside: {cx: 700, cy: 228},
  wardrobe: {cx: 850, cy: 92},
};

// Below 1, so that a dim light still has a visible halo.
const HALO_OPACITY_EXPONENT = 0.7;
const MIN_FADE_MS = 50;

function getAppearance(light, {on, brightness, hue, saturation}) {
  const color =
    hue === null
      ? COLORS.warmWhite
      : colord({h: hue, s: saturation ?? 0, v: 100}).toHex();
  const level = on && light.reachable ? (brightness ?? 100) / 100 : 0;
  const style = {
    transitionDuration: `${Math.max(light.fadeMs, MIN_FADE_MS)}ms`,
  };
  return {id: light.id, color, level, style};
}

/** A drawing of the demo home whose lights follow the lights fake. */
const RoomView = ({lights}) => {
  const [, forceRender] = useReducer(renderCount => renderCount + 1, 0);
  useEffect(() => lights.addStateListener(forceRender), [lights]);
  useEffect(() => lights.addChangeListener(forceRender), [lights]);

  const appearances = lights
    .getLights()
    .filter(light => light.id in POSITIONS)
    .map(light => getAppearance(light, lights.getState(light.id)));

  return (
    <svg
      className="room"
      viewBox="0 0 900 360"
      role="img"
      aria-label="The simulated home">
      {appearances.map(({id, color, level, style}) => (
        <g
          key={id}
          className="halo"
          style={style}
          color={color}
          opacity={level ** HALO_OPACITY_EXPONENT}>
          <radialGradient id={`room-${id}`}>
            <stop offset="0" stopColor="currentColor" />
            <stop offset="0.3" stopColor="currentColor" stopOpacity="0.5" />
            <stop offset="0.65" stopColor="currentColor" stopOpacity="0.14" />
            <stop offset="1" stopColor="currentColor" stopOpacity="0" />
          </radialGradient>
          <circle {...POSITIONS[id]} r="190" fill={`url(#room-${id})`} />
        </g>
      ))}
      <image href={furnitureImage} width="900" height="360" />
      {appearances.map(({id, color, level, style}) => (
        <circle
          key={id}
          className="bulb"
          style={style}
          {...POSITIONS[id]}
          r="8"
          color={color}
          opacity={0.1 + 0.9 * Math.sqrt(level)}
        />
      ))}
    </svg>
  );
};

export default RoomView;
