import {createSlice} from '@reduxjs/toolkit';
import * as v from 'valibot';
import {entitlementSchema} from './schema';

const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: () => v.parse(entitlementSchema, {}),
  reducers: {
    setApprovalRequestedAt(state, {payload: requestedAt}) {
      state.approvalRequestedAt = requestedAt;
    },
    savePendingReceipt(state, {payload: receiptId}) {
      state.pendingReceiptId = receiptId;
      state.approvalRequestedAt = null;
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
    },
  },
});

export const {
  setApprovalRequestedAt,
  savePendingReceipt,
  deletePendingReceipt,
  grantUnlock,
} = entitlementSlice.actions;
export default entitlementSlice.reducer;
