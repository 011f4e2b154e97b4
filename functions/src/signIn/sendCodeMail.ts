import {createTransport} from 'nodemailer';
import {mailFrom, smtpUrl} from '../config';
import {renderCodeMail} from './renderCodeMail';

// Well under the app's 15 s deadline, so that the app can name the cause.
const SMTP_TIMEOUT_MS = 5000;

export async function sendCodeMail(email: string, code: string): Promise<void> {
  const transport = createTransport({
    url: smtpUrl.value(),
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  await transport.sendMail({
    from: mailFrom.value(),
    to: {name: '', address: email},
    headers: {'Auto-Submitted': 'auto-generated'},
    ...renderCodeMail(code),
  });
}
