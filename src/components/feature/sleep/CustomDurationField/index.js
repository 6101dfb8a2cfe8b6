import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {View} from 'react-native';
import {SLEEP_MINUTES} from '../../../../constants/limits';
import {COLORS} from '../../../../constants/theme';
import {
  parseSleepMinutes,
  STEP_MINUTES,
  stepSleepMinutes,
} from '../../../../utils/sleepMinutes';
import AppText from '../../../common/AppText';
import IconButton from '../../../common/IconButton';
import styles from './style';

/** Minutes, typed or stepped. `field` is a react-hook-form field that holds text. */
const CustomDurationField = ({field, hasError, onStep, onSubmit}) => {
  const minutes = parseSleepMinutes(field.value);
  return (
    <View style={styles.field}>
      <View style={styles.labels}>
        <AppText variant="row" maxFontSizeMultiplier={1.8}>
          Custom
        </AppText>
        <AppText variant="caption">
          {SLEEP_MINUTES.min} to {SLEEP_MINUTES.max} minutes
        </AppText>
      </View>
      <IconButton
        icon="minus"
        variant="filled"
        label={`${STEP_MINUTES} minutes less`}
        disabled={minutes === SLEEP_MINUTES.min}
        onPress={() => onStep(stepSleepMinutes(field.value, -1))}
      />
      <BottomSheetTextInput
        aria-label="Custom minutes"
        value={field.value}
        inputMode="numeric"
        // Adds a Done button to the iOS number pad, which has no return key.
        returnKeyType="done"
        keyboardAppearance="dark"
        selectTextOnFocus
        selectionColor={COLORS.accent}
        maxFontSizeMultiplier={1.5}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        onSubmitEditing={onSubmit}
        style={[styles.input, hasError && styles.invalid]}
      />
      <IconButton
        icon="plus"
        variant="filled"
        label={`${STEP_MINUTES} minutes more`}
        disabled={minutes === SLEEP_MINUTES.max}
        onPress={() => onStep(stepSleepMinutes(field.value, 1))}
      />
    </View>
  );
};

export default CustomDurationField;
