import {INBOX_URL} from './addresses';

export interface InboxMessage {
  id: number;
  to: string;
  subject: string;
  text: string;
  html: string;
  receivedAt: string;
}

/** Returns the mail that the local SMTP server received, newest first. Rejects when it is not running. */
export async function fetchInbox(): Promise<InboxMessage[]> {
  const response = await fetch(INBOX_URL);
  return (await response.json()) as InboxMessage[];
}
