import {createFakeStateSource} from './createFakeStateSource';

/** `state` is 'active', 'inactive' or 'background'. */
export const createFakeAppLifecycle = ({state = 'active'} = {}) =>
  createFakeStateSource(state);
