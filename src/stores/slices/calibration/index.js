import {createSlice} from '@reduxjs/toolkit';
import {LATENCY_MS, MIC_GAIN, SENSITIVITY} from '../../../constants/limits';

const calibrationSlice = createSlice({
  name: 'calibration',
  initialState: {
    latencyMs: LATENCY_MS.default,
    micGain: MIC_GAIN.default,
    sensitivity: SENSITIVITY.default,
  },
  reducers: {
    updateCalibration(state, {payload: changes}) {
      Object.assign(state, changes);
    },
  },
});

export const {updateCalibration} = calibrationSlice.actions;
export default calibrationSlice.reducer;
