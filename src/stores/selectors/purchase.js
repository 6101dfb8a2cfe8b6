import {selectIsUnlocked} from './freeTier';

export const selectInstallId = state => state.entitlement.installId;

export const selectPendingReceiptId = state =>
  state.entitlement.pendingReceiptId;

export const selectApprovalRequestedAt = state =>
  state.entitlement.approvalRequestedAt;

/** @returns {'unlocked'|'awaitingVerification'|'awaitingApproval'|'free'} */
export function selectPurchaseStatus(state) {
  if (selectIsUnlocked(state)) {
    return 'unlocked';
  }
  if (selectPendingReceiptId(state)) {
    return 'awaitingVerification';
  }
  return selectApprovalRequestedAt(state) ? 'awaitingApproval' : 'free';
}
