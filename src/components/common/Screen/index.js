import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACING} from '../../../constants/theme';
import HeaderGradient from '../HeaderGradient';
import styles from './style';

/**
 * The frame of a screen: a fixed `header`, scrolling content and a fixed
 * `footer`, clear of the safe areas and the keyboard.
 * @param {boolean} props.isFullBleed The content starts with artwork that extends under the status bar and the header.
 * @param {boolean} props.isScrollable False when the content is its own list, styled with SCREEN_CONTENT.
 */
const Screen = ({
  header,
  footer,
  isFullBleed = false,
  isScrollable = true,
  children,
}) => {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const paddingTop = Math.max(insets.top, SPACING.small);
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;

  return (
    <View style={[styles.screen, {paddingBottom: bottomInset}]}>
      {!isFullBleed && <HeaderGradient />}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[{paddingTop}, isFullBleed && styles.floatingHeader]}>
          {header}
        </View>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            bounces={!isFullBleed}
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
};

export default Screen;
