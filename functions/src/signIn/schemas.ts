import {z} from 'zod';
import {
  CODE_LENGTH,
  extractDigits,
  parseEmail,
} from '../../../src/domain/signIn';

const MAX_RAW_CODE_LENGTH = 32;

export const requestCodeSchema = z.strictObject({
  email: z.string().transform(parseEmail).pipe(z.string()),
});

export const verifyCodeSchema = requestCodeSchema.extend({
  code: z
    .string()
    .max(MAX_RAW_CODE_LENGTH)
    .transform(extractDigits)
    .pipe(z.string().length(CODE_LENGTH)),
});
