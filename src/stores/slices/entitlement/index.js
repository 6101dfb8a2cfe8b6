import {createSlice} from '@reduxjs/toolkit';
import uuid from 'react-native-uuid';

const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: () => ({
    unlocked: false,
    paymentId: null,
    verifiedAt: null,
    installId: uuid.v4(),
  }),
  reducers: {},
});

export default entitlementSlice.reducer;
