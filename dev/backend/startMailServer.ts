import {once} from 'node:events';
import {createServer, type Server} from 'node:http';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';
import {INBOX_PORT, LOOPBACK_HOST, SMTP_PORT} from './addresses';
import type {InboxMessage} from './inbox';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(127\.0\.0\.1|localhost)(:\d+)?$/;

/** Mail to this domain is refused, to exercise a failed delivery. */
const REFUSED_DOMAIN = '@refused.test';

function createSmtpServer(messages: InboxMessage[]): SMTPServer {
  return new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({address}, _session, callback) {
      callback(
        address.endsWith(REFUSED_DOMAIN) ? new Error('No such mailbox') : null,
      );
    },
    onData(stream, session, callback) {
      simpleParser(stream).then(mail => {
        messages.unshift({
          id: messages.length + 1,
          to: session.envelope.rcptTo.map(({address}) => address).join(', '),
          subject: mail.subject ?? '',
          text: mail.text ?? '',
          html: mail.html || '',
          receivedAt: new Date().toISOString(),
        });
        callback();
      }, callback);
    },
  });
}

function createInboxServer(messages: InboxMessage[]): Server {
  return createServer((request, response) => {
    const {origin = ''} = request.headers;
    if (LOOPBACK_ORIGIN_PATTERN.test(origin)) {
      response.setHeader('Access-Control-Allow-Origin', origin);
    }
    response.setHeader('Cache-Control', 'no-store');
    response.setHeader('Content-Type', 'application/json');
    response.end(JSON.stringify(messages));
  });
}

/** Starts an SMTP server that delivers nothing, and serves what it receives at `INBOX_URL`. */
export async function startMailServer(): Promise<void> {
  const messages: InboxMessage[] = [];
  const smtpServer = createSmtpServer(messages);
  smtpServer.on('error', error => console.error(`SMTP: ${error.message}`));
  await once(smtpServer.listen(SMTP_PORT, LOOPBACK_HOST), 'listening');
  await once(
    createInboxServer(messages).listen(INBOX_PORT, LOOPBACK_HOST),
    'listening',
  );
}
