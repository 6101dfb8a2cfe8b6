import uuid from 'react-native-uuid';

/** Returns a random UUID. The library is plain JavaScript, so it runs in Node. */
export const createId = () => uuid.v4();
