import {ActivityIndicator, View} from 'react-native';
import {COLORS} from '../../../../constants/theme';
import Icon from '../../../common/Icon';
import IconBadge from '../../../common/IconBadge';
import Touchable from '../../../common/Touchable';
import Bulb from '../Bulb';
import styles, {BADGE_SIZE, HALO_SIZE} from './style';

const BlinkBadge = ({icon, blinkPhase}) => {
  if (!blinkPhase) {
    return <IconBadge icon={icon} size={BADGE_SIZE} />;
  }
  if (blinkPhase === 'connecting') {
    return <ActivityIndicator color={COLORS.iconTint} />;
  }
  return (
    <>
      <Bulb color={COLORS.warmWhite} size={BADGE_SIZE} haloSize={HALO_SIZE} />
      <View style={styles.icon}>
        <Icon name="lightbulb-on" size={24} color="selectedFill" />
      </View>
    </>
  );
};

/** The bulb icon of a light's row. `blinkPhase` comes from `useLightBlink`. */
const BlinkButton = ({lightName, icon, blinkPhase, onPress}) => (
  <Touchable
    aria-label={`Blink ${lightName}`}
    aria-busy={blinkPhase !== null}
    onPress={onPress}
    style={styles.button}>
    <BlinkBadge icon={icon} blinkPhase={blinkPhase} />
  </Touchable>
);

export default BlinkButton;
