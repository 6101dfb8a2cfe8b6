import {createSlice} from '@reduxjs/toolkit';
import * as v from 'valibot';
import {calibrationSchema} from './schema';

const calibrationSlice = createSlice({
  name: 'calibration',
  initialState: v.parse(calibrationSchema, {}),
  reducers: {
    updateCalibration(state, {payload: changes}) {
      Object.assign(state, changes);
    },
  },
});

export const {updateCalibration} = calibrationSlice.actions;
export default calibrationSlice.reducer;
