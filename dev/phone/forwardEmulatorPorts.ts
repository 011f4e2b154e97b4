import {execFileSync} from 'node:child_process';
import {EMULATORS} from '../backend/addresses';

// Makes the Firebase emulators reachable on the loopback address of the connected Android device.
for (const {port} of [
  EMULATORS.auth,
  EMULATORS.firestore,
  EMULATORS.functions,
]) {
  execFileSync('adb', ['reverse', `tcp:${port}`, `tcp:${port}`]);
}
