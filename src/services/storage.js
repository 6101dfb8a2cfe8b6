import {createAsyncStorage} from '@react-native-async-storage/async-storage';

// Changing this name orphans the data of every existing installation.
const DATABASE_NAME = 'emberbeat';

export function createStorageService() {
  const database = createAsyncStorage(DATABASE_NAME);

  return {
    getAllKeys: () => database.getAllKeys(),
    getItem: key => database.getItem(key),
    setItem: (key, value) => database.setItem(key, value),
    removeItem: key => database.removeItem(key),
  };
}
