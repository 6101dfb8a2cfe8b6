import {fireEvent, render, screen} from '@testing-library/react-native';
import Touchable from '.';

function tapButton(name, {timeStamp, pageX}) {
  fireEvent.press(screen.getByRole('button', {name}), {
    timeStamp,
    nativeEvent: {pageX, pageY: 0},
  });
}

/** Taps Start, then `name`, and returns the number of presses that the second tap causes. */
function countSecondTapPresses(name, secondTap) {
  const onPress = jest.fn();
  render(
    <>
      <Touchable aria-label="Start" onPress={onPress} />
      <Touchable aria-label="Stop" onPress={onPress} />
    </>,
  );
  tapButton('Start', {timeStamp: 0, pageX: 0});
  onPress.mockClear();
  tapButton(name, secondTap);
  return onPress.mock.calls.length;
}

test('ignores the second tap of a double tap on another control', () => {
  expect(countSecondTapPresses('Stop', {timeStamp: 200, pageX: 5})).toBe(0);
});

test.each([
  ['on the same control', 'Start', {timeStamp: 200, pageX: 5}],
  ['after the double-tap interval', 'Stop', {timeStamp: 400, pageX: 5}],
  ['at another position', 'Stop', {timeStamp: 200, pageX: 60}],
  ['without a position', 'Stop', {timeStamp: 200}],
])('accepts a second tap %s', (_description, name, secondTap) => {
  expect(countSecondTapPresses(name, secondTap)).toBe(1);
});
