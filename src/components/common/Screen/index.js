import {useRef, useState} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GRADIENTS, SCREEN_CONTENT, SPACING} from '../../../constants/theme';
import {useContentFrame} from '../../../hooks/useContentFrame';
import {useScreenContentStyle} from '../../../hooks/useScreenContentStyle';
import {useToast} from '../../../hooks/useToast';
import HeaderGradient from '../HeaderGradient';
import ScrollFade from '../ScrollFade';
import Toast from '../Toast';
import FloatingHeader from './FloatingHeader';
import styles from './style';
import {useEndAnchor} from './useEndAnchor';
import {useIsScreenFocused} from './useIsScreenFocused';

/**
 * The frame of a screen: a fixed `header`, scrolling content and a fixed
 * `footer`, in the content column and clear of the safe areas and the keyboard.
 * A toast takes its height from the scroll view, so the footer does not move.
 * @param {boolean} props.isFullBleed The content starts with artwork that extends under the status bar and the header.
 * @param {boolean} props.isScrollable False when the content is its own list, styled with SCREEN_CONTENT or, without a footer, useScreenContentStyle.
 */
const Screen = ({
  header,
  footer,
  isFullBleed = false,
  isScrollable = true,
  scrollViewRef: externalRef,
  children,
}) => {
  const insets = useSafeAreaInsets();
  const {sideInset} = useContentFrame();
  const insetContentStyle = useScreenContentStyle();
  const contentStyle = footer ? SCREEN_CONTENT : insetContentStyle;
  const paddingTop = Math.max(insets.top, SPACING.small);
  const toast = useToast(useIsScreenFocused());
  const toastMarginBottom = footer
    ? SPACING.small
    : insetContentStyle.paddingBottom - SPACING.small;
  const [bodyHeight, setBodyHeight] = useState(0);
  const scrollOffset = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event => {
    scrollOffset.set(event.contentOffset.y);
  });
  const internalRef = useRef(null);
  const scrollViewRef = externalRef ?? internalRef;
  const handleContentSizeChange = useEndAnchor({
    scrollViewRef,
    scrollOffset,
    viewportHeight: bodyHeight,
    isEnabled: Boolean(toast) && isScrollable && !isFullBleed,
  });

  return (
    <View style={[styles.screen, footer && {paddingBottom: insets.bottom}]}>
      {header && !isFullBleed && <HeaderGradient />}
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, {marginHorizontal: sideInset}]}>
        {isFullBleed ? (
          <FloatingHeader paddingTop={paddingTop} scrollOffset={scrollOffset}>
            {header}
          </FloatingHeader>
        ) : (
          <View style={{paddingTop}}>{header}</View>
        )}
        <View
          onLayout={event => setBodyHeight(event.nativeEvent.layout.height)}
          style={styles.fill}>
          {isScrollable ? (
            <Animated.ScrollView
              ref={scrollViewRef}
              keyboardShouldPersistTaps="handled"
              bounces={!isFullBleed}
              onScroll={handleScroll}
              onContentSizeChange={handleContentSizeChange}
              contentContainerStyle={[
                contentStyle,
                styles.content,
                // Otherwise the artwork shrinks, which moves the controls below it.
                toast && isFullBleed && {minHeight: bodyHeight},
              ]}>
              {children}
            </Animated.ScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {(footer || toast) && (
            <ScrollFade
              colors={GRADIENTS.fadeToBackground}
              style={styles.scrollFade}
            />
          )}
          {toast && (
            <Toast
              toast={toast}
              style={[styles.toast, {marginBottom: toastMarginBottom}]}
            />
          )}
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
};

export default Screen;
