import {createHash} from 'node:crypto';
import {getFirestore} from 'firebase-admin/firestore';
import {onCall} from 'firebase-functions/https';
import {z} from 'zod';
import type {ServerEntitlement} from '../../../src/domain/account';
import {getCollection} from '../collections';
import {MAX_INSTANCES, receiptPublicKey} from '../config';
import {createError, parseInput} from '../errors';
import {findUser, getCallerId} from '../users';
import {parseReceipt, type Purchase} from './receipt';

const MAX_RECEIPT_LENGTH = 4096;

const verifyReceiptSchema = z.strictObject({
  receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH),
});

/** Binds the subscription to `userId` and extends the entitlement. An older receipt never shortens it. */
function applyPurchase(
  userId: string,
  {subscriptionId, plan, expiresAt}: Purchase,
): Promise<ServerEntitlement> {
  const ownerRef = getCollection('receiptOwners').doc(
    createHash('sha256').update(subscriptionId).digest('hex'),
  );
  const entitlementRef = getCollection('entitlements').doc(userId);

  return getFirestore().runTransaction(async transaction => {
    const owner = (await transaction.get(ownerRef)).data();
    const current = (await transaction.get(entitlementRef)).data();
    if (!(await findUser(userId))) {
      throw createError('signedOut');
    }
    if (owner && owner.userId !== userId && (await findUser(owner.userId))) {
      throw createError('receiptInUse');
    }

    transaction.set(ownerRef, {userId});
    if (current?.expiresAt && current.expiresAt >= expiresAt) {
      return current;
    }
    const premium = Date.parse(expiresAt) > Date.now();
    const entitlement = {userId, premium, plan, expiresAt};
    transaction.set(entitlementRef, entitlement);
    return entitlement;
  });
}

/** Updates the caller's entitlement from a signed receipt, and returns it. */
export const verifyReceipt = onCall(
  {maxInstances: MAX_INSTANCES},
  async request => {
    const userId = getCallerId(request);
    const {receipt} = parseInput(verifyReceiptSchema, request.data);
    const purchase = parseReceipt(receipt, receiptPublicKey.value());
    if (!purchase) {
      throw createError('invalidReceipt');
    }
    return applyPurchase(userId, purchase);
  },
);
