import firebaseConfig from '../../firebase.json';

/** The `demo-` prefix keeps the Firebase CLI and SDKs away from any real project. */
export const PROJECT_ID = 'demo-bedward';

export const LOOPBACK_HOST = '127.0.0.1';
export const EMULATORS = firebaseConfig.emulators;
export const SMTP_PORT = 2525;
export const INBOX_PORT = 8025;

/** Answers GET with `InboxMessage[]`, newest first. */
export const INBOX_URL = `http://${LOOPBACK_HOST}:${INBOX_PORT}/messages`;
