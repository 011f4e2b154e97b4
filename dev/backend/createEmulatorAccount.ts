import {connectAuthEmulator} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore/lite';
import {connectFunctionsEmulator} from 'firebase/functions';
import {
  createFirebaseAccount,
  type FirebaseAccountOptions,
} from '../../src/services/firebase/createFirebaseAccount';
import type {Account} from '../../src/services/types';
import {EMULATORS, LOOPBACK_HOST, PROJECT_ID} from './addresses';

interface EmulatorAccountOptions {
  getPersistence: FirebaseAccountOptions['getPersistence'];
  /** The development machine as the device reaches it. */
  host?: string;
}

/** Returns the app's real Firebase client, connected to the local emulators. */
export function createEmulatorAccount({
  getPersistence,
  host = LOOPBACK_HOST,
}: EmulatorAccountOptions): Account {
  return createFirebaseAccount({
    firebaseOptions: {projectId: PROJECT_ID, apiKey: 'emulator'},
    getPersistence,
    configureClients({auth, firestore, functions}) {
      connectAuthEmulator(auth, `http://${host}:${EMULATORS.auth.port}`, {
        disableWarnings: true,
      });
      connectFirestoreEmulator(firestore, host, EMULATORS.firestore.port);
      connectFunctionsEmulator(functions, host, EMULATORS.functions.port);
    },
  });
}
