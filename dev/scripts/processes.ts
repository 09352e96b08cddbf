import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

export const PROJECT_DIRECTORY = resolve(__dirname, '../..');
export const CACHE_DIRECTORY = resolve(PROJECT_DIRECTORY, '.cache');

const READY_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 100;

export interface Command {
  executable: string;
  args?: string[];
  cwd?: string;
  env?: Record<string, string | undefined>;
}

export interface RunningServer {
  url: string;
  exited: Promise<unknown>;
  stop(): Promise<void>;
}

/** The command that runs an installed package's executable. */
export function createPackageCommand(
  name: string,
  args: string[],
  env?: Command['env'],
): Command {
  const scriptPath = resolve(PROJECT_DIRECTORY, 'node_modules/.bin', name);
  return { executable: process.execPath, args: [scriptPath, ...args], env };
}

function spawnCommand({ executable, args = [], cwd, env }: Command) {
  return spawn(executable, args, {
    cwd: cwd ?? PROJECT_DIRECTORY,
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
}

function collectOutput(child: ChildProcess): () => string {
  const chunks: Buffer[] = [];
  child.stdout?.on('data', chunk => chunks.push(chunk));
  child.stderr?.on('data', chunk => chunks.push(chunk));
  return () => Buffer.concat(chunks).toString();
}

/** Resolves with the command's output, and rejects with it on a non-zero exit. */
export async function runCommand(command: Command): Promise<string> {
  const child = spawnCommand(command);
  const getOutput = collectOutput(child);
  const [exitCode] = await once(child, 'close');
  if (exitCode !== 0) {
    const commandLine = [command.executable, ...(command.args ?? [])].join(' ');
    throw new Error(`${commandLine} exited with ${exitCode}:\n${getOutput()}`);
  }
  return getOutput();
}

/** Resolves with `port`, or a free port for 0, and rejects if it is in use. */
export async function findFreePort(port = 0): Promise<number> {
  const listener = createServer().listen(port, '127.0.0.1');
  await once(listener, 'listening');
  const address = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return address.port;
}

function isResponding(url: string): Promise<boolean> {
  return fetch(url).then(
    response => response.ok,
    () => false,
  );
}

interface ServerOptions {
  port: number;
  /** The path that answers 2xx once the server is ready. */
  readyPath: string;
  /** Whether the server's output is copied to this process's output. */
  isVerbose?: boolean;
}

/** Starts a loopback HTTP server, and resolves once it is ready. */
export async function startServer(
  command: Command,
  { port, readyPath, isVerbose }: ServerOptions,
): Promise<RunningServer> {
  const url = `http://127.0.0.1:${await findFreePort(port)}`;
  const child = spawnCommand(command);
  const getOutput = collectOutput(child);
  const exited = once(child, 'close');
  const terminate = () => child.kill();
  process.once('exit', terminate);

  const deadline = Date.now() + READY_TIMEOUT_MS;
  while (!(await isResponding(url + readyPath))) {
    if (child.exitCode !== null || child.signalCode || Date.now() > deadline) {
      terminate();
      throw new Error(`the server for ${url} did not start:\n${getOutput()}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  child.stdout.removeAllListeners('data');
  child.stderr.removeAllListeners('data');
  if (isVerbose) {
    child.stdout.pipe(process.stdout);
    child.stderr.pipe(process.stderr);
  }

  async function stop() {
    process.off('exit', terminate);
    terminate();
    await exited;
  }
  return { url, exited, stop };
}
