// Usage: tsx dev/start.ts <shell command>
// Runs the command while the Firebase emulators and the mail server are up, and exits with its status.
// The Firebase CLI's own output is printed only after a failure.

import {spawn, spawnSync} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {writeFileSync} from 'node:fs';
import {LOOPBACK_HOST, PROJECT_ID, SMTP_PORT} from './backend/addresses';
import {findStartupProblems} from './backend/prerequisites';
import {startMailServer} from './backend/startMailServer';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;
const INTERRUPTED_EXIT_CODE = 130;

const ENVIRONMENT = {
  ...process.env,
  // Otherwise Google's auth library probes for a cloud metadata server.
  METADATA_SERVER_DETECTION: 'none',
  // Otherwise the CLI lists the functions through a server that listens on every interface.
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  // In seconds. The default of 10 is too short on a busy machine.
  FUNCTIONS_DISCOVERY_TIMEOUT: '60',
  NO_UPDATE_NOTIFIER: '1',
};

function buildFunctions(): boolean {
  const build = spawnSync('npm run build --silent --workspace functions', {
    shell: true,
    stdio: 'inherit',
  });
  return build.status === 0;
}

/** Without this file the Functions emulator asks Secret Manager for the values. */
function writeSecrets(): void {
  writeFileSync(
    'functions/.secret.local',
    [
      `CODE_SECRET=${randomBytes(32).toString('hex')}`,
      `SMTP_URL=smtp://${LOOPBACK_HOST}:${SMTP_PORT}`,
    ].join('\n'),
  );
}

async function runWithEmulators(command: string): Promise<number> {
  const cli = spawn(
    'firebase',
    [
      'emulators:exec',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      // The functions' output still goes to firebase-debug.log.
      '--log-verbosity=SILENT',
      // The command inherits the CLI's streams, so it leaves through the CLI's stderr.
      `${command} 1>&2`,
    ],
    // In a process group of its own, one signal reaches both the CLI and `command`.
    {
      detached: true,
      env: ENVIRONMENT,
      stdio: ['inherit', 'pipe', process.stdout],
    },
  );
  const cliOutput: Buffer[] = [];
  cli.stdout.on('data', (chunk: Buffer) => cliOutput.push(chunk));
  let isStopping = false;
  for (const signal of STOP_SIGNALS) {
    process.on(signal, () => {
      // On a second signal the CLI would exit and leave the Firestore emulator running.
      if (!isStopping && cli.pid) {
        isStopping = true;
        process.kill(-cli.pid, 'SIGTERM');
      }
    });
  }
  const [exitCode] = await once(cli, 'exit');
  if (isStopping) {
    return INTERRUPTED_EXIT_CODE;
  }
  if (exitCode !== 0) {
    console.error(Buffer.concat(cliOutput).toString());
  }
  return exitCode ?? 1;
}

async function startBackend(command: string): Promise<number> {
  const problems = await findStartupProblems(ENVIRONMENT);
  if (problems.length > 0) {
    console.error(problems.join('\n'));
    return 1;
  }
  if (!buildFunctions()) {
    return 1;
  }
  writeSecrets();
  await startMailServer();
  console.log('Starting the Firebase emulators, which takes about 15 seconds.');
  return runWithEmulators(command);
}

// Exiting also closes the mail server.
void startBackend(process.argv.slice(2).join(' ')).then(process.exit);
