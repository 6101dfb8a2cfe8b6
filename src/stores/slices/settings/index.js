import {createSlice} from '@reduxjs/toolkit';
import * as v from 'valibot';
import {settingsSchema} from './schema';

const settingsSlice = createSlice({
  name: 'settings',
  initialState: v.parse(settingsSchema, {}),
  reducers: {
    updateSettings(state, {payload: changes}) {
      Object.assign(state, changes);
    },
  },
});

export const {updateSettings} = settingsSlice.actions;
export default settingsSlice.reducer;
