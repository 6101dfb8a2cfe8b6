import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {Keyboard, View} from 'react-native';
import {useSelector} from 'react-redux';
import {useUnlockGate} from '../../../../hooks/useUnlockGate';
import {selectIsPaletteEditingLocked} from '../../../../stores/selectors/freeTier';
import AppText from '../../../common/AppText';
import Icon from '../../../common/Icon';
import Touchable from '../../../common/Touchable';
import ColorsSheet from '../ColorsSheet';
import PaletteOptions from '../PaletteOptions';
import styles from './style';

/** The scene's colors. Choosing a palette is free; editing a color needs the unlock. */
const ColorsField = ({control, mode, onOpenSheet}) => {
  const {field} = useController({control, name: 'colors'});
  const runWhenUnlocked = useUnlockGate();
  const isLocked = useSelector(selectIsPaletteEditingLocked);
  // A purchase during a trial opens Live Show, so the sheet requires focus.
  const isFocused = useIsFocused();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const openSheet = () => {
    Keyboard.dismiss();
    runWhenUnlocked(
      isLocked,
      () => {
        onOpenSheet();
        setIsSheetOpen(true);
      },
      'Changing single colours comes with the unlock.',
    );
  };

  return (
    <>
      <Touchable
        aria-label={isLocked ? 'Change colours, locked' : 'Change colours'}
        onPress={openSheet}
        style={styles.row}>
        <AppText variant="row">Colours</AppText>
        <View style={styles.swatches}>
          {field.value.map((color, index) => (
            <View
              key={index}
              style={[styles.swatch, {backgroundColor: color}]}
            />
          ))}
        </View>
        <View style={styles.badge}>
          <Icon name={isLocked ? 'lock' : 'pencil'} size={16} />
        </View>
      </Touchable>
      <PaletteOptions
        colors={field.value}
        mode={mode}
        onChange={field.onChange}
      />
      {isSheetOpen && isFocused && (
        <ColorsSheet
          initialColors={field.value}
          onChange={field.onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};

export default ColorsField;
