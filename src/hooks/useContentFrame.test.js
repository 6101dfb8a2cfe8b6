import {renderHook} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {useContentFrame} from './useContentFrame';

test.each([
  ['fills a phone', 390, 0, {width: 390, sideInset: 0}],
  ['is centered on a tablet', 1280, 48, {width: 560, sideInset: 360}],
  ['clears a side inset', 600, 48, {width: 504, sideInset: 48}],
])('the content column %s', (_description, width, right, expected) => {
  const metrics = {
    frame: {x: 0, y: 0, width, height: 800},
    insets: {top: 0, right, bottom: 0, left: 0},
  };
  const wrapper = props => (
    <SafeAreaProvider initialMetrics={metrics} {...props} />
  );

  const {result} = renderHook(useContentFrame, {wrapper});

  expect(result.current).toEqual(expected);
});
