import Slider from '@react-native-community/slider';
import {useRef, useState} from 'react';
import {View} from 'react-native';
import {COLORS} from '../../../constants/theme';
import {useContentFrame} from '../../../hooks/useContentFrame';
import {useIsLargeText} from '../../../hooks/useIsLargeText';
import {clamp, roundToHundredths} from '../../../utils/math';
import {reportActivity} from '../../../utils/userActivity';
import AppText from '../AppText';
import Gradient from '../Gradient';
import styles from './style';

const ADJUST_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];
// The library drops a `value` of 0, which need not be the range's minimum.
const ZERO_VALUE = Number.EPSILON;
// Below this, an inline track is too short for a precise drag.
const MIN_INLINE_CONTENT_WIDTH = 375;

/**
 * A labeled slider over `range` (`{min, max}`). `onChange` receives every
 * value, and `onCommit` only the final one.
 * `trackColors` replace its track with a gradient.
 * `isInline` puts the track between the label and the value where it fits.
 * Values are rounded, because the native sliders report 32-bit floats.
 */
const SliderRow = ({
  label,
  value,
  range,
  step = 1,
  formatValue = String,
  trackColors,
  isInline = false,
  onChange,
  onCommit,
  children,
}) => {
  // The native slider keeps this value during a drag; a newer one would move its thumb.
  const dragStartValueRef = useRef(null);
  const [dragValue, setDragValue] = useState(null);
  const valueText = formatValue(dragValue ?? value);
  const isLargeText = useIsLargeText();
  const isWide = useContentFrame().width >= MIN_INLINE_CONTENT_WIDTH;
  const isSingleLine = isInline && isWide && !isLargeText;

  const commitValue = sliderValue => {
    const nextValue = roundToHundredths(sliderValue);
    onChange?.(nextValue);
    onCommit?.(nextValue);
  };

  const startDrag = () => {
    dragStartValueRef.current = value;
  };

  const finishDrag = sliderValue => {
    if (dragStartValueRef.current !== null) {
      dragStartValueRef.current = null;
      setDragValue(null);
      commitValue(sliderValue);
    }
  };

  const handleValueChange = sliderValue => {
    // A hardware keyboard changes the value without a drag.
    if (dragStartValueRef.current === null) {
      commitValue(sliderValue);
      return;
    }
    const nextValue = roundToHundredths(sliderValue);
    setDragValue(nextValue);
    onChange?.(nextValue);
  };

  const adjustValue = ({nativeEvent: {actionName}}) => {
    reportActivity();
    const change = actionName === 'increment' ? step : -step;
    commitValue(clamp(value + change, range.min, range.max));
  };

  const track = (
    <View aria-hidden style={isSingleLine && styles.fill}>
      {trackColors && (
        <View style={styles.gradientTrack}>
          <Gradient colors={trackColors} direction="right" />
        </View>
      )}
      <Slider
        value={(dragStartValueRef.current ?? value) || ZERO_VALUE}
        minimumValue={range.min}
        maximumValue={range.max}
        step={step}
        tapToSeek
        minimumTrackTintColor={
          trackColors ? COLORS.backgroundClear : COLORS.primary
        }
        maximumTrackTintColor={
          trackColors ? COLORS.backgroundClear : COLORS.inputBorder
        }
        thumbTintColor={COLORS.heading}
        onSlidingStart={startDrag}
        onValueChange={handleValueChange}
        onSlidingComplete={finishDrag}
        style={styles.slider}
      />
    </View>
  );

  return (
    <View style={styles.row}>
      {/* On Fabric, the iOS slider does not receive VoiceOver's adjustments. */}
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={adjustValue}>
        <View style={isSingleLine ? styles.singleLine : styles.labels}>
          <AppText
            variant="row"
            style={isSingleLine ? styles.inlineLabel : styles.fill}>
            {label}
          </AppText>
          {isSingleLine && track}
          <AppText
            variant="row"
            color="accent"
            style={isSingleLine && styles.inlineValue}>
            {valueText}
          </AppText>
        </View>
        {!isSingleLine && track}
      </View>
      {children}
    </View>
  );
};

export default SliderRow;
