import {View} from 'react-native';
import AppText from '../../../common/AppText';
import TriggerButton from '../TriggerButton';
import styles from './style';

/** The free space over a scene's artwork, with its event button or its mood. */
const SceneForeground = ({mode: {trigger, promptText, palette}, pulse}) => (
  <View style={styles.area}>
    {trigger && (
      <TriggerButton
        trigger={trigger}
        color={palette.colors[0]}
        pulse={pulse}
      />
    )}
    {promptText && (
      <AppText
        variant="heading"
        role="none"
        isCentered
        numberOfLines={3}
        style={styles.mood}>
        “{promptText}”
      </AppText>
    )}
  </View>
);

export default SceneForeground;
