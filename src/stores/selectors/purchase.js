import {selectIsUnlocked} from './freeTier';

export const selectInstallId = state => state.entitlement.installId;

export const selectPendingReceiptId = state =>
  state.entitlement.pendingReceiptId;

/** @returns {'unlocked'|'awaitingVerification'|'awaitingApproval'|'free'} */
export function selectPurchaseStatus(state) {
  if (selectIsUnlocked(state)) {
    return 'unlocked';
  }
  if (selectPendingReceiptId(state)) {
    return 'awaitingVerification';
  }
  return state.device.isPurchaseAwaitingApproval ? 'awaitingApproval' : 'free';
}
