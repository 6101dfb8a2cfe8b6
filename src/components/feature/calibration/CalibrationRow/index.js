import {memo} from 'react';
import {useSelector} from 'react-redux';
import {MIN_BRIGHTNESS} from '../../../../constants/lightCalibration';
import {selectIsLightResponding} from '../../../../stores/selectors/lights';
import AppText from '../../../common/AppText';
import ListRow from '../../../common/ListRow';

const describeCalibration = light =>
  [
    light.minBrightness !== MIN_BRIGHTNESS.default &&
      `Lowest ${light.minBrightness}%`,
    light.extraDelayMs > 0 && `+${light.extraDelayMs} ms`,
    (light.hueOffset !== 0 || light.saturationOffset !== 0) && 'Colour matched',
  ]
    .filter(Boolean)
    .join(' · ');

/** Takes a light's fields as props, so that a change renders only its own row. */
const CalibrationRow = ({onOpen, ...light}) => {
  const isResponding = useSelector(state =>
    selectIsLightResponding(state, light),
  );

  if (!light.supportsBrightness) {
    return (
      <ListRow
        accessible
        icon="power"
        title={light.name}
        subtitle="On or off only, so it can't be dimmed"
      />
    );
  }
  const summary = isResponding ? describeCalibration(light) : 'Not responding';
  return (
    <ListRow
      aria-label={`${light.name}, brightness limit ${light.brightnessCap}%`}
      accessibilityHint={summary}
      icon={isResponding ? 'lightbulb' : 'lightbulb-off-outline'}
      title={light.name}
      subtitle={
        summary !== '' && (
          <AppText variant="caption" color={isResponding ? 'muted' : 'warning'}>
            {summary}
          </AppText>
        )
      }
      value={`${light.brightnessCap}%`}
      onPress={() => onOpen(light.id)}
    />
  );
};

export default memo(CalibrationRow);
