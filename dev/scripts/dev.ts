import { parseArgs } from 'node:util';
import { seedDemoClub } from '../demo/seedDemoClub';
import { TEST_LOGINS, type TestLogin } from '../demo/testLogins';
import { startApiServer } from './apiServer';
import { startLivePreview } from './previewServer';
import { createPackageCommand, startServer } from './processes';

const SERVER_PORT = Number(process.env.SERVER_PORT ?? 8080);
const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 5173);
const METRO_PORT = Number(process.env.RCT_METRO_PORT ?? 8081);

function startMetro() {
  return startServer(
    createPackageCommand('react-native', ['start', `--port=${METRO_PORT}`]),
    { port: METRO_PORT, readyPath: '/status', isVerbose: true },
  );
}

function formatLogin({ role, email, password }: TestLogin): string {
  return `  ${role.padEnd(10)}${email.padEnd(28)}${password}`;
}

async function runDevelopmentServers() {
  const { values: options } = parseArgs({
    options: { 'no-metro': { type: 'boolean' } },
  });

  console.log('Building and starting the server...');
  const api = await startApiServer(SERVER_PORT);
  const [preview, metro] = await Promise.all([
    startLivePreview(PREVIEW_PORT, api.url),
    options['no-metro'] ? null : startMetro(),
    seedDemoClub(api.url),
  ]);

  console.log(`
Chalkline is running. Ctrl+C stops it.

  Preview   ${preview.url}
  Server    ${api.url}
  Mailbox   ${api.url}/dev/mailbox
  Metro     ${metro?.url ?? 'not started'}

Test logins

${TEST_LOGINS.map(formatLogin).join('\n')}
`);

  const servers = [api, preview, metro].filter(server => server !== null);
  const stopped = await Promise.race(
    servers.map(server => server.exited.then(() => server)),
  );
  throw new Error(`the server at ${stopped.url} stopped`);
}

// startServer terminates each child process when this process exits.
process.on('SIGINT', () => process.exit());
process.on('SIGTERM', () => process.exit());

runDevelopmentServers().catch(error => {
  console.error(error.message);
  process.exit(1);
});
