import {createSlice} from '@reduxjs/toolkit';
import {REHYDRATE} from 'redux-persist';

/** The outcome of reading each persisted slice. */
const storageSlice = createSlice({
  name: 'storage',
  initialState: {loadedKeys: [], hasReadError: false},
  reducers: {},
  extraReducers: builder => {
    builder.addCase(REHYDRATE, (state, {key, err}) => {
      if (err) {
        state.hasReadError = true;
      } else {
        state.loadedKeys.push(key);
      }
    });
  },
});

export default storageSlice.reducer;
