import {useId} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

/** A rounded horizontal gradient through `colors`. */
const PaletteStrip = ({colors, height = 24, style}) => {
  const gradientId = useId();
  return (
    <View aria-hidden style={style}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId}>
            {colors.map((color, index) => (
              <Stop
                key={index}
                offset={index / (colors.length - 1)}
                stopColor={color}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect
          width="100%"
          height={height}
          rx={height / 2}
          fill={`url(#${gradientId})`}
        />
      </Svg>
    </View>
  );
};

export default PaletteStrip;
