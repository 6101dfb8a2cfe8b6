/** Returns the next state: it turns on above `on`, and off at or below `off`. */
export const applyHysteresis = (isOn, value, {on, off}) =>
  value > (isOn ? off : on);
