import * as v from 'valibot';
import {createId} from '../../../utils/ids';
import {textSchema, timestampSchema} from '../../persistence/fields';

export const entitlementSchema = v.object({
  unlocked: v.optional(v.boolean(), false),
  // The receiptId that the server verified.
  paymentId: v.nullish(textSchema, null),
  verifiedAt: v.nullish(textSchema, null),
  installId: v.optional(textSchema, () => createId()),
  // The receipt of a payment that is neither refused nor stored as an unlock.
  pendingReceiptId: v.nullish(textSchema, null),
  // The epoch time of the store's latest `pending` result.
  approvalRequestedAt: v.nullish(timestampSchema, null),
});
