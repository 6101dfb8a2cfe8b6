import {act, renderHook} from '@testing-library/react-native';
import {useColorStops} from './useColorStops';

const renderStops = stopCount =>
  renderHook(() => useColorStops(new Array(stopCount).fill('#FF0000'))).result;

test('selects an added stop', () => {
  const result = renderStops(2);

  act(() => result.current.addStop());

  expect(result.current.selectedIndex).toBe(2);
});

test('adds no seventh stop', () => {
  const result = renderStops(6);

  act(() => result.current.addStop());

  expect(result.current.stops).toHaveLength(6);
});

test('keeps at least two stops', () => {
  const result = renderStops(2);

  act(() => result.current.removeSelectedStop());

  expect(result.current.stops).toHaveLength(2);
});

test('selects the previous stop after removing the last', () => {
  const result = renderStops(3);
  act(() => result.current.selectStop(result.current.stops[2].id));

  act(() => result.current.removeSelectedStop());

  expect(result.current.selectedIndex).toBe(1);
});

test('ignores a late update of a removed stop', () => {
  const result = renderStops(3);
  const [removedStop, ...expectedStops] = result.current.stops;
  act(() => result.current.removeSelectedStop());

  act(() => result.current.updateStop(removedStop.id, {hue: 120}));

  expect(result.current).toMatchObject({
    stops: expectedStops,
    selectedIndex: 0,
  });
});
