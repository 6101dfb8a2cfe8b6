import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import AppText from '../AppText';
import IconButton from '../IconButton';
import styles from './style';

/**
 * A screen's title bar. A tab has a large title; a pushed screen passes
 * `hasBackButton`. `leading` and `trailing` are elements at either end.
 */
const ScreenHeader = ({title, subtitle, hasBackButton, leading, trailing}) => {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      {hasBackButton && (
        <IconButton
          icon="chevron-left"
          label="Back"
          onPress={() => navigation.goBack()}
        />
      )}
      {leading}
      <View style={styles.title}>
        {title && (
          <AppText
            variant={hasBackButton ? 'heading' : 'title'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.2}>
            {title}
          </AppText>
        )}
        {subtitle && (
          <AppText variant="caption" color="text" maxFontSizeMultiplier={1.2}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing}
    </View>
  );
};

export default ScreenHeader;
