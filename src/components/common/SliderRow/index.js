import Slider from '@react-native-community/slider';
import {useRef, useState} from 'react';
import {View} from 'react-native';
import {COLORS} from '../../../constants/theme';
import {roundToHundredths} from '../../../utils/math';
import AppText from '../AppText';
import styles from './style';

/**
 * A labelled slider over `range` (`{min, max}`). `onDrag` receives every move,
 * for live feedback; `onCommit` receives only the final value, for the store.
 * Values are rounded, because the native sliders report 32-bit floats.
 */
const SliderRow = ({
  label,
  value,
  range,
  step = 1,
  formatValue = String,
  onDrag,
  onCommit,
  children,
}) => {
  const isDraggingRef = useRef(false);
  const [dragValue, setDragValue] = useState(null);
  const valueText = formatValue(dragValue ?? value);

  const startDrag = () => {
    isDraggingRef.current = true;
  };

  const commitValue = sliderValue => {
    isDraggingRef.current = false;
    setDragValue(null);
    onCommit(roundToHundredths(sliderValue));
  };

  const handleValueChange = sliderValue => {
    // A screen reader changes the value without a drag.
    if (!isDraggingRef.current) {
      commitValue(sliderValue);
      return;
    }
    const nextValue = roundToHundredths(sliderValue);
    setDragValue(nextValue);
    onDrag?.(nextValue);
  };

  return (
    <View style={styles.row}>
      <View style={styles.labels}>
        <AppText variant="row" numberOfLines={2} style={styles.label}>
          {label}
        </AppText>
        <AppText variant="row" color="accent">
          {valueText}
        </AppText>
      </View>
      <Slider
        accessibilityLabel={label}
        accessibilityValue={{text: valueText}}
        value={value}
        minimumValue={range.min}
        maximumValue={range.max}
        step={step}
        tapToSeek
        minimumTrackTintColor={COLORS.primary}
        maximumTrackTintColor={COLORS.inputBorder}
        thumbTintColor={COLORS.heading}
        onSlidingStart={startDrag}
        onValueChange={handleValueChange}
        onSlidingComplete={commitValue}
        style={styles.slider}
      />
      {children}
    </View>
  );
};

export default SliderRow;
