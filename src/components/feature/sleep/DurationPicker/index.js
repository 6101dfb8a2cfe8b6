import {useState} from 'react';
import {useController} from 'react-hook-form';
import {Keyboard, useWindowDimensions, View} from 'react-native';
import {SLEEP_MINUTES} from '../../../../constants/limits';
import {parseSleepMinutes} from '../../../../utils/sleepMinutes';
import {formatCount} from '../../../../utils/text';
import AppText from '../../../common/AppText';
import Touchable from '../../../common/Touchable';
import CustomTile from './CustomTile';
import DurationStepper from './DurationStepper';
import styles from './style';

const PRESET_MINUTES = [15, 30, 60, 90];
// Five tiles fit a 320-point screen, and large text wraps them.
const MIN_TILE_WIDTH = 48;

const MINUTES_RULES = {
  validate: text =>
    parseSleepMinutes(text) !== null ||
    `Enter whole minutes, from ${SLEEP_MINUTES.min} to ${SLEEP_MINUTES.max}`,
};

/** The preset and custom durations. `control` comes from `useDurationForm`. */
const DurationPicker = ({control}) => {
  const {field, fieldState} = useController({
    control,
    name: 'minutesText',
    rules: MINUTES_RULES,
  });
  const {fontScale} = useWindowDimensions();
  const tileStyle = [styles.tile, {flexBasis: MIN_TILE_WIDTH * fontScale}];
  const selectedMinutes = parseSleepMinutes(field.value);
  const [isCustom, setIsCustom] = useState(
    !PRESET_MINUTES.includes(selectedMinutes),
  );

  const setMinutes = minutes => {
    field.onChange(String(minutes));
    field.onBlur();
  };

  const selectPreset = minutes => {
    Keyboard.dismiss();
    setIsCustom(false);
    setMinutes(minutes);
  };

  const renderPreset = minutes => {
    const isSelected = !isCustom && minutes === selectedMinutes;
    return (
      <Touchable
        key={minutes}
        role="radio"
        aria-label={formatCount(minutes, 'minute')}
        aria-checked={isSelected}
        onPress={() => selectPreset(minutes)}
        style={[tileStyle, isSelected && styles.selected]}>
        <AppText variant="heading" role="none">
          {minutes}
        </AppText>
        <AppText variant="small">min</AppText>
      </Touchable>
    );
  };

  return (
    <>
      <View role="radiogroup" aria-label="Duration" style={styles.tiles}>
        {PRESET_MINUTES.map(renderPreset)}
        <CustomTile
          field={field}
          isSelected={isCustom}
          hasError={fieldState.invalid}
          onSelect={() => setIsCustom(true)}
          style={tileStyle}
        />
      </View>
      {isCustom && (
        <DurationStepper
          minutesText={field.value}
          errorMessage={fieldState.error?.message}
          onStep={setMinutes}
        />
      )}
    </>
  );
};

export default DurationPicker;
