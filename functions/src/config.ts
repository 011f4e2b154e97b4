import {defineSecret, defineString} from 'firebase-functions/params';

/** Per function. Bounds the cost of a flood of requests. */
export const MAX_INSTANCES = 5;

/** Keys the hashes of codes, addresses and IP addresses. */
export const codeSecret = defineSecret('CODE_SECRET');

/** For example `smtps://user:password@host:465`. */
export const smtpUrl = defineSecret('SMTP_URL');

export const mailFrom = defineString('MAIL_FROM', {
  description: 'Sender of sign-in mail, as Name <address>',
});

export const receiptPublicKey = defineString('RECEIPT_PUBLIC_KEY', {
  description:
    'Ed25519 public key that verifies receipts, in hex. When empty, every receipt is refused.',
  default: '',
});
