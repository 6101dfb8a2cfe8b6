import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GRADIENTS, SCREEN_CONTENT, SPACING} from '../../../constants/theme';
import {useContentFrame} from '../../../hooks/useContentFrame';
import {useScreenContentStyle} from '../../../hooks/useScreenContentStyle';
import Gradient from '../Gradient';
import HeaderGradient from '../HeaderGradient';
import styles from './style';

/**
 * The frame of a screen: a fixed `header`, scrolling content and a fixed
 * `footer`, in the content column and clear of the safe areas and the keyboard.
 * @param {boolean} props.isFullBleed The content starts with artwork that extends under the status bar and the header.
 * @param {boolean} props.isScrollable False when the content is its own list, styled with SCREEN_CONTENT or, without a footer, useScreenContentStyle.
 */
const Screen = ({
  header,
  footer,
  isFullBleed = false,
  isScrollable = true,
  scrollViewRef,
  children,
}) => {
  const insets = useSafeAreaInsets();
  const {sideInset} = useContentFrame();
  const insetContentStyle = useScreenContentStyle();
  const contentStyle = footer ? SCREEN_CONTENT : insetContentStyle;
  const paddingTop = Math.max(insets.top, SPACING.small);

  return (
    <View style={[styles.screen, footer && {paddingBottom: insets.bottom}]}>
      {!isFullBleed && <HeaderGradient />}
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, {marginHorizontal: sideInset}]}>
        <View style={[{paddingTop}, isFullBleed && styles.floatingHeader]}>
          {isFullBleed && (
            <Gradient
              colors={GRADIENTS.statusBarScrim}
              style={{height: paddingTop + SPACING.large}}
            />
          )}
          {header}
        </View>
        {isScrollable ? (
          <ScrollView
            ref={scrollViewRef}
            keyboardShouldPersistTaps="handled"
            bounces={!isFullBleed}
            contentContainerStyle={[contentStyle, styles.content]}>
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
