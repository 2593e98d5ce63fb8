import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';

import { MockDesktopServer } from './desktop/MockDesktopServer';
import { findOccupiedPorts } from './findOccupiedPorts';

const REVISION_PORT = 8080;
const COMPANION_PORT = 8765;
const EXPO_PORT = 8081;

// Without a terminal nobody can scan Expo's QR code, so nothing is exposed to the network.
const servesLan = process.stdout.isTTY === true;

function listLanAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
}

function printInstructions(): void {
  const phoneInstructions = servesLan
    ? `scan the QR code below; Host is ${listLanAddresses().join(' or ')}`
    : 'run this command in a terminal to serve the local network';
  console.log(`
Verger is starting.

  App in a browser    http://localhost:${EXPO_PORT}
  In Settings, type   Host 127.0.0.1, Port ${REVISION_PORT} (Revision API) or ${COMPANION_PORT} (ChurchPresenter's API)
  Projector screen    http://127.0.0.1:${REVISION_PORT}
  App on a phone      ${phoneInstructions}

Press Ctrl+C to stop.
`);
}

function startExpo(): ChildProcess {
  const hostOption = servesLan ? '--lan' : '--localhost';
  const headlessVariables = servesLan ? {} : { EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' };
  return spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', __dirname, '--port', `${EXPO_PORT}`, hostOption],
    {
      stdio: 'inherit',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...headlessVariables },
    },
  );
}

// When only npm receives a signal, its shell exits without forwarding it.
function exitWithParentProcess(): void {
  const parentProcessId = process.ppid;
  setInterval(() => {
    if (process.ppid !== parentProcessId) process.exit();
  }, 500);
}

async function startDevelopment(): Promise<void> {
  const host = servesLan ? '0.0.0.0' : '127.0.0.1';
  const occupiedPorts = await findOccupiedPorts(host, [REVISION_PORT, EXPO_PORT, COMPANION_PORT]);
  if (occupiedPorts.length > 0) {
    console.error(
      `Port already in use: ${occupiedPorts.join(', ')}. Stop the program that listens there ` +
        '(another `npm run dev`, or ChurchPresenter), then run this command again.',
    );
    process.exit(1);
  }

  await new MockDesktopServer().start({
    host,
    revisionPort: REVISION_PORT,
    companionPort: COMPANION_PORT,
  });
  printInstructions();

  const expo = startExpo();
  for (const eventName of ['SIGINT', 'SIGTERM', 'SIGHUP', 'exit']) {
    process.on(eventName, () => expo.kill());
  }
  exitWithParentProcess();
  await once(expo, 'exit');
  // MockDesktopServer runs in this process and ends with it.
  process.exit(expo.exitCode ?? 0);
}

void startDevelopment();
