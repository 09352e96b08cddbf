import { join } from 'node:path';
import { findChromium } from './chromium';
import {
  CACHE_DIRECTORY,
  createPackageCommand,
  findFreePort,
  runCommand,
  startServer,
  type Command,
  type RunningServer,
} from './processes';

type BuildMode = 'development' | 'production';

function createViteCommand(
  args: string[],
  serverUrl: string,
  mode: BuildMode = 'development',
): Command {
  return createPackageCommand(
    'vite',
    [
      ...args,
      '--config=dev/preview/vite.config.mts',
      `--mode=${mode}`,
      '--logLevel=warn',
    ],
    {
      CHALKLINE_SERVER_URL: serverUrl,
      CHROMIUM_PATH: findChromium(),
      NODE_ENV: mode,
    },
  );
}

function getListenArgs(port: number): string[] {
  return ['--host=127.0.0.1', `--port=${port}`, '--strictPort'];
}

/** Serves the preview from source, with hot reloading. */
export function startLivePreview(
  port: number,
  serverUrl: string,
): Promise<RunningServer> {
  const command = createViteCommand(getListenArgs(port), serverUrl);
  return startServer(command, { port, readyPath: '/', isVerbose: true });
}

/** Bundles the preview and serves it. Only `development` has React's warnings. */
export async function startBundledPreview(
  name: string,
  serverUrl: string,
  mode: BuildMode,
): Promise<RunningServer> {
  const outputArg = `--outDir=${join(CACHE_DIRECTORY, `preview-${name}`)}`;
  await runCommand(createViteCommand(['build', outputArg], serverUrl, mode));
  const port = await findFreePort();
  const args = ['preview', outputArg, ...getListenArgs(port)];
  return startServer(createViteCommand(args, serverUrl), {
    port,
    readyPath: '/',
  });
}
