import {BottomSheetBackdrop, BottomSheetModal} from '@gorhom/bottom-sheet';
import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACING} from '../../../constants/theme';
import {useAndroidBack} from '../../../hooks/useAndroidBack';
import {useContentFrame} from '../../../hooks/useContentFrame';
import {useToast} from '../../../hooks/useToast';
import SheetContent from './SheetContent';
import styles from './style';
import {usePresentation} from './usePresentation';

const Backdrop = backdropProps => (
  <BottomSheetBackdrop
    {...backdropProps}
    accessibilityLabel="Close"
    accessibilityHint=""
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    opacity={0.6}
  />
);

// Screen readers announce the library's own background and handle as sliders.
const Background = ({style}) => <View style={[style, styles.background]} />;
const Handle = () => <View style={styles.handle} />;

/**
 * A bottom sheet as tall as its content, open for as long as it is mounted.
 * It calls `onOpen` after its opening animation, and `onClose` on a swipe down,
 * a backdrop press, Android's back button or navigation. Its content renders in
 * a portal, outside the screen's context. Other props are SheetContent's.
 */
const Sheet = ({onOpen, onClose, ...contentProps}) => {
  const presentationProps = usePresentation(onClose);
  const insets = useSafeAreaInsets();
  const {sideInset} = useContentFrame();
  const navigation = useNavigation();
  // SheetContent stays mounted during the closing animation, so it is not the slot.
  const toast = useToast();

  useEffect(
    () => navigation.addListener('blur', () => onClose()),
    [navigation, onClose],
  );
  useAndroidBack(onClose);

  return (
    <BottomSheetModal
      {...presentationProps}
      // By default the sheet is one accessibility element, which hides its content.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={insets.top + SPACING.small}
      style={{marginHorizontal: sideInset}}
      keyboardBlurBehavior="restore"
      // Leaves horizontal drags to sliders and lists.
      activeOffsetY={[-10, 10]}
      failOffsetX={[-10, 10]}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onChange={index => index === 0 && onOpen?.()}>
      <SheetContent toast={toast} onClose={onClose} {...contentProps} />
    </BottomSheetModal>
  );
};

export default Sheet;
