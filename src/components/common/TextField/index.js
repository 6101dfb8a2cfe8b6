import {useState} from 'react';
import {useController} from 'react-hook-form';
import {TextInput, View} from 'react-native';
import {COLORS, MAX_TEXT_SCALE} from '../../../constants/theme';
import {useIosAnnouncement} from '../../../hooks/useIosAnnouncement';
import {measureText} from '../../../utils/text';
import AppText from '../AppText';
import styles from './style';

/**
 * A react-hook-form text field with a length counter and an inline error.
 * Over-long text is reported, never truncated.
 * @param {{min: number, max: number}} props.lengthRange In graphemes, after `normalizeText`.
 * @param props.Input BottomSheetTextInput inside a Sheet.
 * @param props.footer An element beside the counter of a multiline field.
 */
const TextField = ({
  control,
  name,
  label,
  lengthRange,
  tooShortMessage,
  Input = TextInput,
  footer,
  multiline,
  inputStyle,
  ...inputProps
}) => {
  const [isFocused, setIsFocused] = useState(false);
  const tooLongMessage = `Keep it to ${lengthRange.max} characters or fewer`;
  const {field, fieldState} = useController({
    control,
    name,
    rules: {
      validate: {
        minLength: text =>
          measureText(text) >= lengthRange.min || tooShortMessage,
        maxLength: text =>
          measureText(text) <= lengthRange.max || tooLongMessage,
      },
    },
  });
  const length = measureText(field.value);
  const isTooLong = length > lengthRange.max;
  const errorMessage = isTooLong ? tooLongMessage : fieldState.error?.message;
  useIosAnnouncement(errorMessage);

  return (
    <View style={styles.container}>
      <View
        style={[
          styles.box,
          !multiline && styles.singleLine,
          isFocused && styles.focused,
          errorMessage && styles.invalid,
        ]}>
        <Input
          ref={field.ref}
          aria-label={label}
          placeholder={label}
          value={field.value}
          multiline={multiline}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          keyboardAppearance="dark"
          placeholderTextColor={COLORS.muted}
          selectionColor={COLORS.accent}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            styles.input,
            multiline ? styles.multilineInput : styles.singleLineInput,
            inputStyle,
          ]}
          {...inputProps}
        />
        <View style={[styles.footer, multiline && styles.multilineFooter]}>
          {footer}
          <AppText
            variant="caption"
            color={isTooLong ? 'dangerText' : 'muted'}
            maxFontSizeMultiplier={1.3}
            style={styles.counter}>
            {length}/{lengthRange.max}
          </AppText>
        </View>
      </View>
      {errorMessage && (
        // Text ignores `aria-live`.
        <View aria-live="polite">
          <AppText role="alert" variant="caption" color="dangerText">
            {errorMessage}
          </AppText>
        </View>
      )}
    </View>
  );
};

export default TextField;
