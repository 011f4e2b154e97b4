import {initializeApp} from 'firebase-admin/app';

initializeApp();

export {deleteAccount} from './deleteAccount';
export {verifyReceipt} from './entitlement/verifyReceipt';
export {requestCode} from './signIn/requestCode';
export {verifyCode} from './signIn/verifyCode';
