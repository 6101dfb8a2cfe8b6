import {View} from 'react-native';

function getCssDirection(start, end) {
  const sides = [
    end.y < start.y && 'top',
    end.y > start.y && 'bottom',
    end.x < start.x && 'left',
    end.x > start.x && 'right',
  ];
  return `to ${sides.filter(Boolean).join(' ')}`;
}

/** The browser's replacement for react-native-linear-gradient, from edge to edge. */
const CssLinearGradient = ({colors, locations, start, end, style}) => {
  const stops = colors.map((color, index) =>
    locations ? `${color} ${locations[index] * 100}%` : color,
  );
  const backgroundImage = `linear-gradient(${getCssDirection(start, end)}, ${stops.join()})`;
  return <View style={[style, {backgroundImage}]} />;
};

export default CssLinearGradient;
