import {getFirestore} from 'firebase-admin/firestore';
import {onCall} from 'firebase-functions/https';
import {z} from 'zod';
import {getCollection} from './collections';
import {codeSecret, MAX_INSTANCES} from './config';
import {parseInput} from './errors';
import {hashEmail} from './signIn/keyedHash';
import {deleteUser, findUser, getCallerId} from './users';

async function deleteRecords(userId: string, email?: string): Promise<void> {
  const ownedReceipts = await getCollection('receiptOwners')
    .where('userId', '==', userId)
    .get();
  const batch = getFirestore().batch();
  ownedReceipts.forEach(snapshot => batch.delete(snapshot.ref));
  batch.delete(getCollection('entitlements').doc(userId));
  if (email) {
    batch.delete(getCollection('signInCodes').doc(hashEmail(email)));
    batch.delete(getCollection('rateLimits').doc(hashEmail(email)));
  }
  await batch.commit();
}

/** Deletes the caller. The Auth user goes last, so a call that failed midway can be repeated. */
export const deleteAccount = onCall(
  {maxInstances: MAX_INSTANCES, secrets: [codeSecret]},
  async request => {
    const userId = getCallerId(request);
    parseInput(z.null(), request.data);
    // The address comes from Auth, not from the token: a deleted user's token
    // must not reset the limits of the address again.
    const user = await findUser(userId);
    await deleteRecords(userId, user?.email);
    await deleteUser(userId);
  },
);
