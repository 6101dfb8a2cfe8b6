// The speed slider is logarithmic, which puts 1x at its center.
import {SPEED} from '../../../../constants/limits';
import {roundToHundredths} from '../../../../utils/math';

const POSITIONS_PER_DOUBLING = 4;

export const convertSpeedToPosition = speed =>
  POSITIONS_PER_DOUBLING * Math.log2(speed / SPEED.min);

export const convertPositionToSpeed = position =>
  roundToHundredths(SPEED.min * 2 ** (position / POSITIONS_PER_DOUBLING));

export const SPEED_POSITION_RANGE = {
  min: 0,
  max: convertSpeedToPosition(SPEED.max),
};
