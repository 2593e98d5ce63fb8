import { MockDesktopServer } from './desktop/MockDesktopServer';
import { TEST_API_KEY } from './fixtures/testApiKey';

const HOST = '127.0.0.1';
const REVISION_PORT = 8080;
const COMPANION_PORT = 8765;

async function startDesktop(): Promise<void> {
  const ports = { revisionPort: REVISION_PORT, companionPort: COMPANION_PORT };
  await new MockDesktopServer().start({ host: HOST, ...ports });
  console.log(`The mock desktop is running. Press Ctrl+C to stop it.

  Projector and controls   http://${HOST}:${REVISION_PORT}/
  Revision API             Host ${HOST}, port ${REVISION_PORT}
  Companion API            Host ${HOST}, port ${COMPANION_PORT}
  API key, if switched on  ${TEST_API_KEY}`);
}

startDesktop().catch((error: Error) => {
  console.error(`The mock desktop could not start: ${error.message}`);
  process.exitCode = 1;
});
