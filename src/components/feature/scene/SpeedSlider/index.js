import SliderRow from '../../../common/SliderRow';
import {
  convertPositionToSpeed,
  convertSpeedToPosition,
  SPEED_POSITION_RANGE,
} from './speedScale';

/** A logarithmic slider for a scene's `speed`. Other props are SliderRow's. */
const SpeedSlider = ({speed, onChange, ...rowProps}) => (
  <SliderRow
    label="Speed"
    range={SPEED_POSITION_RANGE}
    value={convertSpeedToPosition(speed)}
    formatValue={position => `${convertPositionToSpeed(position)}×`}
    onChange={position => onChange(convertPositionToSpeed(position))}
    {...rowProps}
  />
);

export default SpeedSlider;
