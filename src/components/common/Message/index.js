import {ActivityIndicator, Image, View} from 'react-native';
import {ILLUSTRATIONS} from '../../../constants/illustrations';
import {COLORS} from '../../../constants/theme';
import {useIsShortScreen} from '../../../hooks/useIsShortScreen';
import AppText from '../AppText';
import styles from './style';

/**
 * A blocked, empty, loading or failed state. It fills its parent, and the
 * illustration takes the free height. `children` are its buttons.
 * @param {string} props.illustration A key of ILLUSTRATIONS.
 * @param [props.details] An element under the description.
 * @param {boolean} [props.isCompact] Smaller text, for use in a Card.
 */
const Message = ({
  illustration,
  title,
  description,
  details,
  isCompact,
  isLoading,
  children,
}) => {
  const isShortScreen = useIsShortScreen();
  return (
    <View style={[styles.message, isCompact && styles.compact]}>
      <View style={styles.body}>
        <View aria-hidden style={styles.illustration}>
          <Image
            source={ILLUSTRATIONS[illustration]}
            resizeMode="contain"
            style={styles.image}
          />
        </View>
        <AppText
          variant={isCompact ? 'heading' : 'title'}
          isCentered
          style={!isCompact && styles.title}>
          {title}
        </AppText>
        <AppText
          variant={isCompact || isShortScreen ? 'body' : 'lead'}
          isCentered
          style={styles.description}>
          {description}
        </AppText>
        {details}
      </View>
      {isLoading && (
        <ActivityIndicator
          size="large"
          color={COLORS.accent}
          style={styles.spinner}
        />
      )}
      {children}
    </View>
  );
};

export default Message;
