import {uses24HourClock} from 'react-native-localize';

import {createClockService} from './clock';

jest.mock('react-native-localize', () => ({uses24HourClock: jest.fn()}));

test('reads the 24-hour setting at each call', () => {
  const clock = createClockService();
  uses24HourClock.mockReturnValueOnce(true).mockReturnValueOnce(false);

  const results = [clock.uses24HourClock(), clock.uses24HourClock()];

  expect(results).toEqual([true, false]);
});
