import {createSlice} from '@reduxjs/toolkit';
import {REHYDRATE} from 'redux-persist';

/** The outcome of reading each persisted slice. */
const storageSlice = createSlice({
  name: 'storage',
  initialState: {loadedSliceNames: [], hasReadError: false},
  reducers: {
    reportReadError(state) {
      state.hasReadError = true;
    },
  },
  extraReducers: builder => {
    builder.addCase(REHYDRATE, (state, {key}) => {
      state.loadedSliceNames.push(key);
    });
  },
});

export const {reportReadError} = storageSlice.actions;
export default storageSlice.reducer;
