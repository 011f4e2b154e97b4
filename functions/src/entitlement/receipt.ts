import {createPublicKey, verify} from 'node:crypto';
import {z} from 'zod';
import {PLAN_IDS} from '../../../src/domain/types';

// `<Ed25519 signature of the payload, in hex>.<JSON payload>`
const RECEIPT_PATTERN = /^([0-9a-f]{128})\.(.+)$/s;

const purchaseSchema = z.object({
  subscriptionId: z.string().min(1),
  plan: z.enum(PLAN_IDS),
  // Exactly three decimals, so that string order is time order.
  expiresAt: z.iso.datetime({precision: 3}),
});

export type Purchase = z.infer<typeof purchaseSchema>;

function isSignatureValid(
  payload: string,
  signatureHex: string,
  publicKeyHex: string,
): boolean {
  const publicKey = createPublicKey({
    format: 'jwk',
    key: {
      kty: 'OKP',
      crv: 'Ed25519',
      x: Buffer.from(publicKeyHex, 'hex').toString('base64url'),
    },
  });
  const signature = Buffer.from(signatureHex, 'hex');
  return verify(null, Buffer.from(payload), publicKey, signature);
}

/** Returns the purchase in `receipt`, or null unless the holder of `publicKeyHex` signed it. */
export function parseReceipt(
  receipt: string,
  publicKeyHex: string,
): Purchase | null {
  const [, signatureHex, payload] = RECEIPT_PATTERN.exec(receipt) ?? [];
  if (
    !publicKeyHex ||
    !signatureHex ||
    !payload ||
    !isSignatureValid(payload, signatureHex, publicKeyHex)
  ) {
    return null;
  }
  return purchaseSchema.safeParse(JSON.parse(payload)).data ?? null;
}
