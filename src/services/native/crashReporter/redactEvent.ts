import type {ErrorEvent} from '@sentry/react-native';

/** Applied in order, so that a token is replaced whole before its digits match as a code. */
const REDACTIONS: [pattern: RegExp, replacement: string][] = [
  [/[^\s"<>]+(?:@|%40)[^\s"<>]+/g, '[email]'],
  // JSON Web Tokens, then refresh tokens, receipts, user ids and Screen Time selections.
  [/eyJ[\w.-]+/g, '[token]'],
  [/(?=[\w+/-]*\d)[\w+/-]{28,}={0,2}/g, '[token]'],
  [/\b\d{3}[ -]?\d{3}\b/g, '[code]'],
];

function redactText(text: string): string {
  return REDACTIONS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

/** Removes the fields that hold arbitrary data, and redacts the messages. Stack frames are kept. */
export function redactEvent(event: ErrorEvent): ErrorEvent {
  delete event.breadcrumbs;
  delete event.extra;
  delete event.logentry;
  delete event.request;
  delete event.user;
  event.message &&= redactText(event.message);
  for (const exception of event.exception?.values ?? []) {
    exception.value &&= redactText(exception.value);
  }
  return event;
}
