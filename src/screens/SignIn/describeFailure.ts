import type {TFunction} from 'i18next';
import type {AccountFailure} from '../../domain/account';

function describeRateLimit(retryAfterSeconds: number, t: TFunction): string {
  const minuteCount = Math.ceil(retryAfterSeconds / 60);
  return minuteCount <= 60
    ? t('signIn.errors.rateLimitedMinutes', {count: minuteCount})
    : t('signIn.errors.rateLimitedHours', {count: Math.ceil(minuteCount / 60)});
}

export function describeFailure(failure: AccountFailure, t: TFunction): string {
  const {reason, remainingAttempts = 0, retryAfterSeconds = 0} = failure;
  switch (reason) {
    case 'wrongCode':
      return t('signIn.errors.wrongCode', {count: remainingAttempts});
    case 'rateLimited':
      return describeRateLimit(retryAfterSeconds, t);
    case 'expiredCode':
    case 'tooManyAttempts':
    case 'mailFailed':
    case 'notConfigured':
      return t(`signIn.errors.${reason}`);
    default:
      return t('signIn.errors.unreachable');
  }
}
