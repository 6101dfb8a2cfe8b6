import {memo} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {selectIsLightResponding} from '../../../../stores/selectors/lights';
import AppText from '../../../common/AppText';
import IconBadge from '../../../common/IconBadge';
import ListRow from '../../../common/ListRow';
import BlinkButton from '../BlinkButton';
import styles, {CHECKBOX_SIZE} from './style';

function describeCapability({supportsColor, supportsBrightness}) {
  if (supportsColor) {
    return 'Colour';
  }
  return supportsBrightness ? 'White only' : 'On or off only';
}

function getLightIcon({supportsColor}, isResponding) {
  if (!isResponding) {
    return 'lightbulb-off-outline';
  }
  return supportsColor ? 'lightbulb' : 'lightbulb-outline';
}

/** Takes a light's fields as props, so that a toggle renders only its own row. */
const LightRow = ({isSelected, blinkPhase, onSelect, onBlink, ...light}) => {
  const isResponding = useSelector(state =>
    selectIsLightResponding(state, light),
  );
  const capability = describeCapability(light);
  const reachability = isResponding ? 'Connected' : 'Not responding';

  const subtitle =
    blinkPhase === 'blinking' ? (
      <AppText variant="caption" color="iconTint">
        Blinking now
      </AppText>
    ) : (
      <>
        {capability} ·{' '}
        <AppText variant="caption" color={isResponding ? 'muted' : 'warning'}>
          {reachability}
        </AppText>
      </>
    );

  return (
    <View style={styles.row}>
      <BlinkButton
        lightName={light.name}
        icon={getLightIcon(light, isResponding)}
        blinkPhase={blinkPhase}
        onPress={() => onBlink(light)}
      />
      <ListRow
        role="checkbox"
        aria-label={`${light.name}, ${capability}, ${reachability}`}
        aria-checked={isSelected}
        title={light.name}
        subtitle={subtitle}
        trailing={
          isSelected ? (
            <IconBadge icon="check-bold" size={CHECKBOX_SIZE} isHighlighted />
          ) : (
            <View style={styles.unchecked} />
          )
        }
        onPress={() => onSelect([light.id], !isSelected)}
        style={styles.checkboxRow}
      />
    </View>
  );
};

export default memo(LightRow);
