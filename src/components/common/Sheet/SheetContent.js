import {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GRADIENTS, SIZES, SPACING} from '../../../constants/theme';
import AppText from '../AppText';
import ScrollFade from '../ScrollFade';
import Toast from '../Toast';
import styles from './style';

// The height of a footer with one button, so that most sheets need no resize.
const DEFAULT_FOOTER_HEIGHT = SIZES.button;

/**
 * A header between `headerIcon` and `headerAction`, then `children`. They
 * scroll under `toast` and `footer`, which stay in view.
 */
const SheetContent = ({
  title,
  description,
  headerIcon,
  headerAction,
  footer,
  toast,
  onClose,
  children,
}) => {
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.gap;
  const [footerHeight, setFooterHeight] = useState(DEFAULT_FOOTER_HEIGHT);
  const hasFooter = Boolean(footer || toast);
  const footerInset = hasFooter ? footerHeight + SPACING.gap : 0;

  return (
    <View
      aria-modal
      role="dialog"
      onAccessibilityEscape={onClose}
      style={styles.fill}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          style={[
            styles.content,
            {paddingBottom: paddingBottom + footerInset},
          ]}>
          <View style={styles.header}>
            {headerIcon}
            <View style={styles.fill}>
              <AppText variant="heading" numberOfLines={3}>
                {title}
              </AppText>
              {description && <AppText>{description}</AppText>}
            </View>
            {headerAction}
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
      {hasFooter && (
        <View style={[styles.footerOverlay, {paddingBottom}]}>
          <ScrollFade colors={GRADIENTS.fadeToCard} style={styles.scrollFade} />
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={styles.footer}>
            {toast && <Toast toast={toast} />}
            {footer}
          </View>
        </View>
      )}
    </View>
  );
};

export default SheetContent;
