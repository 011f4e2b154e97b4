import {spawnSync} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:net';
import {EMULATORS, INBOX_PORT, LOOPBACK_HOST, SMTP_PORT} from './addresses';

const PROGRAMS = [
  {
    command: 'java -version',
    problem:
      'Java was not found on PATH. The Firestore emulator needs it: install a JDK, version 21 or newer.',
  },
  {
    command: 'firebase --version',
    problem:
      'The Firebase CLI was not found on PATH. Install it with: npm install -g firebase-tools',
  },
];

const PORTS = {
  'Auth emulator': EMULATORS.auth.port,
  'Firestore emulator': EMULATORS.firestore.port,
  'Functions emulator': EMULATORS.functions.port,
  'SMTP server': SMTP_PORT,
  'mail inbox': INBOX_PORT,
};

async function isPortFree(port: number): Promise<boolean> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  try {
    await once(server, 'listening');
  } catch {
    return false;
  }
  await once(server.close(), 'close');
  return true;
}

/** Returns one line for each missing program and each port in use. */
export async function findStartupProblems(
  env: NodeJS.ProcessEnv,
): Promise<string[]> {
  const problems = PROGRAMS.filter(
    ({command}) => spawnSync(command, {shell: true, env}).status !== 0,
  ).map(({problem}) => problem);

  for (const [serverName, port] of Object.entries(PORTS)) {
    if (!(await isPortFree(port))) {
      problems.push(
        `Port ${port}, which the ${serverName} needs, is in use. Stop the process that listens on it.`,
      );
    }
  }
  return problems;
}
