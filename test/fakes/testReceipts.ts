import {ed25519} from '@noble/curves/ed25519';
import type {IsoInstant, PlanId} from '../../src/domain/types';

/** Its public half is `RECEIPT_PUBLIC_KEY` in functions/.env.demo-bedward, and nowhere else. */
const TEST_PRIVATE_KEY =
  '6265647761726420746573742d6f6e6c792072656365697074206b6579203031';

export interface Purchase {
  /** Stays the same across renewals. */
  subscriptionId: string;
  plan: PlanId;
  expiresAt: IsoInstant;
}

/** Returns a receipt in the format that the `verifyReceipt` function reads. */
export function signReceipt(
  purchase: Purchase,
  privateKey: string = TEST_PRIVATE_KEY,
): string {
  const payload = JSON.stringify(purchase);
  const signature = ed25519.sign(new TextEncoder().encode(payload), privateKey);
  const signatureHex = Array.from(signature, byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
  return `${signatureHex}.${payload}`;
}

/** Returns null unless `receipt` was signed with the test key. */
export function readReceipt(receipt: string): Purchase | null {
  try {
    const purchase: Purchase = JSON.parse(
      receipt.slice(receipt.indexOf('.') + 1),
    );
    // Ed25519 signatures are deterministic.
    return signReceipt(purchase) === receipt ? purchase : null;
  } catch {
    return null;
  }
}
