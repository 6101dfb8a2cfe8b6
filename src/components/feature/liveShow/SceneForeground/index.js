import {View} from 'react-native';
import AppText from '../../../common/AppText';
import TriggerButton from '../TriggerButton';
import styles from './style';

/** Shows the mode's `trigger` button or `promptText` over its artwork. */
const SceneForeground = ({mode: {trigger, promptText, palette}, pulse}) => (
  <View style={styles.area}>
    {trigger && (
      <TriggerButton
        trigger={trigger}
        color={palette.colors[0]}
        pulse={pulse}
      />
    )}
    {Boolean(promptText) && (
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
