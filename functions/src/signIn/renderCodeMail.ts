import {CODE_LIFETIME_MINUTES} from '../../../src/domain/signIn';

interface MailContent {
  subject: string;
  text: string;
  html: string;
}

const HEADING = 'Your sign-in code';
const INSTRUCTION = 'Enter it in the Bedward app.';
const VALIDITY = `It expires in ${CODE_LIFETIME_MINUTES} minutes.`;
const FOOTER =
  'Didn’t ask for a code? You can ignore this e-mail. Nobody can sign in without the code, so keep it to yourself.';

const FONT_FAMILY =
  "Figtree,-apple-system,BlinkMacSystemFont,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";

// Tables, inline styles and solid fallback colours are what mail clients agree on.
// There is no image or link, so opening the message loads nothing.
function renderHtml(code: string): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="color-scheme" content="dark">
<meta name="format-detection" content="telephone=no">
<title>${HEADING}</title>
</head>
<body style="margin:0;background-color:#0B1022">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0" bgcolor="#0B1022">
<tr><td align="center" style="padding:32px 16px">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width:440px;font-family:${FONT_FAMILY}">
  <tr><td align="center" bgcolor="#1E2746" style="padding:36px 20px 40px;border-radius:24px;background-image:linear-gradient(#1E2746,#113D56 60%,#045466)">
    <p style="margin:0;color:#FFD79A;font-size:13px;font-weight:600;letter-spacing:3px">BEDWARD</p>
    <h1 style="margin:24px 0 8px;color:#FFFFFF;font-size:28px;line-height:34px;font-weight:600">${HEADING}</h1>
    <p style="margin:0 0 28px;color:#B9CBD8;font-size:16px;line-height:24px">${INSTRUCTION}</p>
    <table role="presentation" cellpadding="0" cellspacing="0">
    <tr><td bgcolor="#0A2236" style="padding:18px 20px 18px 28px;border-radius:18px;color:#FFD79A;font-size:38px;line-height:44px;font-weight:600;letter-spacing:8px">${code}</td></tr>
    </table>
    <p style="margin:28px 0 0;color:#FFFFFF;font-size:16px;line-height:24px">${VALIDITY}</p>
  </td></tr>
  <tr><td align="center" style="padding:20px 20px 0;color:#B9CBD8;font-size:13px;line-height:20px">${FOOTER}</td></tr>
  </table>
</td></tr>
</table>
</body>
</html>`;
}

/** `code` is generated digits; the message contains no user input. */
export function renderCodeMail(code: string): MailContent {
  return {
    subject: `${code} is your Bedward sign-in code`,
    text: [`${HEADING}: ${code}`, `${INSTRUCTION} ${VALIDITY}`, FOOTER].join(
      '\n\n',
    ),
    html: renderHtml(code),
  };
}
