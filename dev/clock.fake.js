export function createFakeClock({is24Hour = false} = {}) {
  return {uses24HourClock: () => is24Hour};
}
