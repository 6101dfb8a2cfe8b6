import {createFakeStateSource} from './createFakeStateSource';

/** `state` is 'online' or 'offline'. */
export const createFakeNetwork = ({state = 'online'} = {}) =>
  createFakeStateSource(state);
