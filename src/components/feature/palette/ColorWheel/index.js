import {useMemo} from 'react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {clamp} from '../../../../utils/math';
import ColorStopHandle from '../ColorStopHandle';
import HueDisc from '../HueDisc';
import styles from './style';
import {useWheelGesture} from './useWheelGesture';

const DIAMETER = {min: 210, max: 340};
// The height of the editor's other controls and the safe areas.
const RESERVED_HEIGHT = 568;
// Keeps a fully saturated stop's handle on the disc.
const RIM_WIDTH = 14;

/** Edits the hue and saturation of color `stops`; see utils/colorStops.js. */
const ColorWheel = ({stops, selectedIndex, onSelect, onUpdate}) => {
  const {height} = useSafeAreaFrame();
  const diameter = clamp(height - RESERVED_HEIGHT, DIAMETER.min, DIAMETER.max);
  const wheel = useMemo(
    () => ({center: diameter / 2, radius: diameter / 2 - RIM_WIDTH}),
    [diameter],
  );
  const {gesture, lastMove, moveStop} = useWheelGesture({
    wheel,
    stops,
    selectedIndex,
    onSelect,
    onUpdate,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.wheel}>
        <HueDisc diameter={diameter} saturatedRadius={wheel.radius} />
        {stops.map((stop, index) => (
          <ColorStopHandle
            key={stop.id}
            stop={stop}
            label={`Colour ${index + 1} on the wheel`}
            wheel={wheel}
            lastMove={lastMove}
            isSelected={index === selectedIndex}
            onMove={moveStop}
          />
        ))}
      </View>
    </GestureDetector>
  );
};

export default ColorWheel;
