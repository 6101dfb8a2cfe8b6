import {createSlice} from '@reduxjs/toolkit';
import {createId} from '../../../utils/ids';

const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: () => ({
    unlocked: false,
    // The receiptId that the server verified.
    paymentId: null,
    verifiedAt: null,
    installId: createId(),
    // The receipt of a payment that the server has not yet verified or refused.
    pendingReceiptId: null,
  }),
  reducers: {
    savePendingReceipt(state, {payload: receiptId}) {
      state.pendingReceiptId = receiptId;
    },
    deletePendingReceipt(state, {payload: receiptId}) {
      if (state.pendingReceiptId === receiptId) {
        state.pendingReceiptId = null;
      }
    },
    grantUnlock(state, {payload: {receiptId, verifiedAt}}) {
      state.unlocked = true;
      state.paymentId = receiptId;
      state.verifiedAt = verifiedAt;
      state.pendingReceiptId = null;
    },
  },
});

export const {savePendingReceipt, deletePendingReceipt, grantUnlock} =
  entitlementSlice.actions;
export default entitlementSlice.reducer;
