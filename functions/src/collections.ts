import {
  getFirestore,
  type CollectionReference,
  type Timestamp,
} from 'firebase-admin/firestore';
import type {ServerEntitlement} from '../../src/domain/account';

interface DocumentsByCollection {
  /** By user id. The only collection that a client can read. */
  entitlements: ServerEntitlement & {userId: string};
  /** By the SHA-256 of the subscription id. */
  receiptOwners: {userId: string};
  /** By the keyed hash of the address. */
  signInCodes: {
    codeHash: string;
    attemptCount: number;
    sentAt: Timestamp;
    expiresAt: Timestamp;
  };
  /** By the keyed hash of the address or of the client's network. */
  rateLimits: {requestTimesMs: number[]; expiresAt: Timestamp};
}

export function getCollection<Name extends keyof DocumentsByCollection>(
  name: Name,
): CollectionReference<DocumentsByCollection[Name]> {
  return getFirestore().collection(name) as CollectionReference<
    DocumentsByCollection[Name]
  >;
}
