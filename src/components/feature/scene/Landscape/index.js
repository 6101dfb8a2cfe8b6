import {memo, useId} from 'react';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';
import DRAWINGS from '../../../../../assets/landscapes/drawings.json';
import {LANDSCAPE_DETAILS} from '../../../../constants/landscapes';
import {getLandscapeColors} from '../../../../utils/landscapeColors';

const VIEW_BOX_SIZE = 400;
export const WIDE_ASPECT_RATIO = 2;

const ELEMENTS_BY_TAG = {
  circle: Circle,
  linearGradient: LinearGradient,
  path: Path,
  radialGradient: RadialGradient,
  rect: Rect,
};

/**
 * Fills its parent with `landscape`, one of LANDSCAPES, recolored from the hex
 * `colors`. `isWide` crops it to WIDE_ASPECT_RATIO around its subject.
 */
const Landscape = ({landscape, colors, isWide}) => {
  const idPrefix = useId();
  const {gradients, shapes} = DRAWINGS[landscape];
  const colorsByRole = getLandscapeColors(colors);
  const top = isWide ? LANDSCAPE_DETAILS[landscape].wideCropTop : 0;
  const height = isWide ? VIEW_BOX_SIZE / WIDE_ASPECT_RATIO : VIEW_BOX_SIZE;

  const renderGradient = ({tag, id, props, stops}) => {
    const Gradient = ELEMENTS_BY_TAG[tag];
    return (
      <Gradient key={id} id={idPrefix + id} {...props}>
        {stops.map(({offset, colorRole, opacity}) => (
          <Stop
            key={offset}
            offset={offset}
            stopColor={colorsByRole[colorRole]}
            stopOpacity={opacity}
          />
        ))}
      </Gradient>
    );
  };

  const renderShape = ({tag, gradientId, colorRole, props}, index) => {
    const Shape = ELEMENTS_BY_TAG[tag];
    const fill = gradientId
      ? `url(#${idPrefix}${gradientId})`
      : colorsByRole[colorRole];
    return <Shape key={landscape + index} fill={fill} {...props} />;
  };

  return (
    <Svg
      testID={`landscape-${landscape}`}
      width="100%"
      height="100%"
      viewBox={`0 ${top} ${VIEW_BOX_SIZE} ${height}`}
      preserveAspectRatio="xMidYMid slice">
      <Defs>{gradients.map(renderGradient)}</Defs>
      {shapes.map(renderShape)}
    </Svg>
  );
};

export default memo(Landscape);
