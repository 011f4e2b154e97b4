// The Cloud Functions compile this file too, so form and server share one set of rules.

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const MAX_CODE_ATTEMPTS = 5;
export const RESEND_COOLDOWN_SECONDS = 60;

const MAX_EMAIL_LENGTH = 254;

// One RFC 5322 dot-atom address: no display name, comment, quoting or list separator.
const EMAIL_PATTERN =
  /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([a-z\d]([a-z\d-]*[a-z\d])?\.)+[a-z][a-z\d-]*[a-z\d]$/;

/** Returns the trimmed, lower-case address, or null when `input` is not exactly one address. */
export function parseEmail(input: string): string | null {
  const email = input.trim().toLowerCase();
  return email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email)
    ? email
    : null;
}

/** Returns the digits of `input`, so `123 456` and `123-456` give the same code. */
export function extractDigits(input: string): string {
  return input.replace(/\D/g, '');
}

/** Returns the code after its field changed to `input`. A whole pasted code replaces `previousCode`. */
export function updateCode(previousCode: string, input: string): string {
  const digits = extractDigits(input);
  const appendedDigits = digits.slice(previousCode.length);
  const code = appendedDigits.length >= CODE_LENGTH ? appendedDigits : digits;
  return code.slice(0, CODE_LENGTH);
}
