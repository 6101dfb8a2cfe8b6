import {memo} from 'react';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import {setLightsEnabled} from '../../../../stores/slices/lightSelection';
import AppText from '../../../common/AppText';
import IconBadge from '../../../common/IconBadge';
import ListRow from '../../../common/ListRow';
import styles, {CHECKBOX_SIZE} from './style';

function describeCapability({supportsColor, supportsBrightness}) {
  if (supportsColor) {
    return 'Colour';
  }
  return supportsBrightness ? 'White only' : 'On or off only';
}

function getLightIcon({reachable, supportsColor}) {
  if (!reachable) {
    return 'lightbulb-off-outline';
  }
  return supportsColor ? 'lightbulb-on' : 'lightbulb-outline';
}

/** Takes a light's fields as props, so that a toggle renders only its own row. */
const LightRow = light => {
  const dispatch = useDispatch();
  const capability = describeCapability(light);
  const reachability = light.reachable ? 'Connected' : 'Not responding';

  return (
    <ListRow
      role="checkbox"
      aria-label={`${light.name}, ${capability}, ${reachability}`}
      aria-checked={light.enabled}
      icon={getLightIcon(light)}
      title={light.name}
      subtitle={
        <>
          {capability} ·{' '}
          <AppText
            variant="caption"
            color={light.reachable ? 'muted' : 'warning'}>
            {reachability}
          </AppText>
        </>
      }
      trailing={
        light.enabled ? (
          <IconBadge icon="check-bold" size={CHECKBOX_SIZE} isHighlighted />
        ) : (
          <View style={styles.unchecked} />
        )
      }
      onPress={() =>
        dispatch(
          setLightsEnabled({lightIds: [light.id], enabled: !light.enabled}),
        )
      }
    />
  );
};

export default memo(LightRow);
