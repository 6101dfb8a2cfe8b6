import {Gesture} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {
  findStopAtPoint,
  getWheelColor,
  getWheelPoint,
  isPointOnWheel,
} from '../../../../utils/colorWheel';

// Below a scroll view's threshold, so a drag on a stop activates first.
const MIN_DRAG_DISTANCE = 2;
const MAX_TAP_DISTANCE = 10;

/**
 * The wheel's gestures, which run on the UI thread. A drag that starts on a stop
 * moves it, and any other drag is left to the scroll view. A tap selects the
 * stop under it, or else moves the selected stop to that point of the disc.
 *
 * The returned shared value `lastMove` (`{stopId, color}` or null) is set before
 * `onUpdate` is called, so a handle follows the finger without waiting for React.
 */
export function useWheelGesture({
  wheel,
  stops,
  selectedIndex,
  onSelect,
  onUpdate,
}) {
  const lastMove = useSharedValue(null);
  const drag = useSharedValue(null);
  const selectedStop = stops[selectedIndex];

  const findStop = point => {
    'worklet';
    return findStopAtPoint(wheel, [selectedStop].concat(stops), point);
  };

  const moveStop = (stopId, color) => {
    'worklet';
    lastMove.set({stopId, color});
    scheduleOnRN(onUpdate, stopId, color);
  };

  const pan = Gesture.Pan()
    .withTestId('colorWheelPan')
    .minDistance(MIN_DRAG_DISTANCE)
    .maxPointers(1)
    .onTouchesDown((event, stateManager) => {
      if (!findStop(event.changedTouches[0])) {
        stateManager.fail();
      }
    })
    .onBegin(event => {
      const stop = findStop(event);
      drag.set(null);
      if (stop) {
        const {x, y} = getWheelPoint(wheel, stop);
        drag.set({stopId: stop.id, offsetX: x - event.x, offsetY: y - event.y});
        scheduleOnRN(onSelect, stop.id);
      }
    })
    .onUpdate(event => {
      if (drag.get()) {
        const {stopId, offsetX, offsetY} = drag.get();
        const point = {x: event.x + offsetX, y: event.y + offsetY};
        moveStop(stopId, getWheelColor(wheel, point));
      }
    });

  const tap = Gesture.Tap()
    .withTestId('colorWheelTap')
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(event => {
      if (isPointOnWheel(wheel, event) && !findStop(event)) {
        moveStop(selectedStop.id, getWheelColor(wheel, event));
      }
    });

  return {gesture: Gesture.Race(pan, tap), lastMove, moveStop};
}
