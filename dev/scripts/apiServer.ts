import { createHash } from 'node:crypto';
import { join } from 'node:path';
import {
  CACHE_DIRECTORY,
  findFreePort,
  PROJECT_DIRECTORY,
  runCommand,
  startServer,
  type RunningServer,
} from './processes';

const DATABASE_URL = process.env.DATABASE_URL ?? 'postgres:///chalkline_dev';
const EXECUTABLE_PATH = join(CACHE_DIRECTORY, 'bin/dev-server');

/** Builds and starts server/dev, which creates and migrates its database. */
export async function startApiServer(
  port: number,
  { env = {}, isVerbose = true } = {},
): Promise<RunningServer> {
  const cwd = join(PROJECT_DIRECTORY, 'server');
  // `go run` would not pass the stop signal on to the server.
  await runCommand({
    executable: 'go',
    args: ['build', '-buildvcs=false', '-o', EXECUTABLE_PATH, './dev'],
    cwd,
  });
  return startServer(
    {
      executable: EXECUTABLE_PATH,
      cwd,
      env: {
        DATABASE_URL,
        LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
        HTTP_ADDR: `127.0.0.1:${port}`,
        PUBLIC_URL: `http://127.0.0.1:${port}`,
        ...env,
      },
    },
    { port, readyPath: '/readyz', isVerbose },
  );
}

/** Starts a server on a free port, with an empty database named after `name`. */
export async function startTestApiServer(name: string): Promise<RunningServer> {
  // The hash keeps apart the test runs of several checkouts.
  const checkoutHash = createHash('sha256')
    .update(PROJECT_DIRECTORY)
    .digest('hex')
    .slice(0, 8);
  const databaseUrl = new URL(DATABASE_URL);
  databaseUrl.pathname = `/chalkline_test_${name}_${checkoutHash}`;
  return startApiServer(await findFreePort(), {
    env: { DATABASE_URL: databaseUrl.href, DEV_RESET_DATABASE: 'true' },
    isVerbose: false,
  });
}
