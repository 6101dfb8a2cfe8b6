import {groupValues} from '../../../../utils/maps';
import {formatCount} from '../../../../utils/text';

const MAX_NAMED_ROOM_COUNT = 2;

/** Returns the names of the rooms that contain `lights`, or their count. */
export function describeLocation(lights) {
  if (lights.length === 0) {
    return 'No lights yet';
  }
  const roomNames = groupValues(
    lights,
    light => `${light.homeName}/${light.roomName}`,
  ).map(([light]) => light.roomName || light.homeName);
  return roomNames.length > MAX_NAMED_ROOM_COUNT
    ? formatCount(roomNames.length, 'room')
    : roomNames.join(' and ');
}
