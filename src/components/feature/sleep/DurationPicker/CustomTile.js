import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {View} from 'react-native';
import {COLORS} from '../../../../constants/theme';
import AppText from '../../../common/AppText';
import Icon from '../../../common/Icon';
import styles from './style';

/** A tile that is one text input. An icon replaces its text until `isSelected`. */
const CustomTile = ({field, isSelected, hasError, onSelect, style}) => {
  const changeText = text => {
    onSelect();
    field.onChange(text);
  };

  return (
    <View
      style={[
        style,
        isSelected && styles.selected,
        hasError && styles.invalid,
      ]}>
      <View style={styles.icon}>
        {!isSelected && <Icon name="pencil" color="heading" />}
      </View>
      <AppText aria-hidden variant="small">
        {isSelected ? 'min' : 'Custom'}
      </AppText>
      <BottomSheetTextInput
        aria-label="Custom minutes"
        value={field.value}
        inputMode="numeric"
        // Adds a Done button to the iOS number pad, which has no return key.
        returnKeyType="done"
        keyboardAppearance="dark"
        selectTextOnFocus
        selectionColor={COLORS.accent}
        maxFontSizeMultiplier={1.2}
        onFocus={onSelect}
        onChangeText={changeText}
        onBlur={field.onBlur}
        style={[styles.input, !isSelected && styles.hiddenText]}
      />
    </View>
  );
};

export default CustomTile;
