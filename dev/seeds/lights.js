import {createLight} from '../lights.fake';

const ROOM_NAMES = ['Living Room', 'Kitchen', 'Bedroom', 'Study', 'Garden'];
const LIGHTS_PER_ROOM = 10;

export const DEMO_LIGHTS = [
  {id: 'sofa', name: 'Sofa', roomName: 'Living Room'},
  {id: 'shelf', name: 'Shelf', roomName: 'Living Room'},
  {id: 'ceiling', name: 'Ceiling', roomName: 'Living Room'},
  {id: 'tv', name: 'TV', roomName: 'Living Room'},
  {id: 'corner', name: 'Corner', roomName: 'Living Room'},
  {id: 'bedside', name: 'Bedside', roomName: 'Bedroom'},
  {id: 'wardrobe', name: 'Wardrobe', roomName: 'Bedroom', supportsColor: false},
].map(light => createLight(light));

/** Creates `lightCount` color lights, ten to a room, with ids from "light-1". */
export const createNumberedLights = lightCount =>
  Array.from({length: lightCount}, (_value, index) =>
    createLight({
      id: `light-${index + 1}`,
      name: `Light ${index + 1}`,
      roomName: ROOM_NAMES[Math.floor(index / LIGHTS_PER_ROOM)],
    }),
  );
