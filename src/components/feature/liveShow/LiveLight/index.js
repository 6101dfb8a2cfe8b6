import {View} from 'react-native';
import AppText from '../../../common/AppText';
import Icon from '../../../common/Icon';
import Bulb from './Bulb';
import styles from './style';

const MAX_INDICATOR_SIZE = 64;

/** One of a session's lights, `width` points wide: its live state above its name. */
const LiveLight = ({light: {id, name, isResponding}, lightStates, width}) => {
  const size = Math.min(Math.floor(width), MAX_INDICATOR_SIZE);
  return (
    <View
      accessible
      role="img"
      aria-label={isResponding ? name : `${name}, not responding`}
      style={[styles.light, {width}]}>
      <View style={[styles.indicator, {width: size, height: size}]}>
        {isResponding ? (
          <Bulb lightId={id} lightStates={lightStates} size={size} />
        ) : (
          <View style={styles.unresponsive}>
            <Icon name="lightbulb-off-outline" size={18} color="muted" />
          </View>
        )}
      </View>
      <AppText
        variant="small"
        color="secondary"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.name}>
        {name}
      </AppText>
    </View>
  );
};

export default LiveLight;
