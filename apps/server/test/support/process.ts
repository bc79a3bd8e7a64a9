import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { createInterface } from 'node:readline';

import { packagePath } from '../../src/platform/paths';
import { startServer } from './server';

type Settings = Record<string, string | undefined>;

const PROGRAM = packagePath('dist/makerspace.js');

export async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** Runs one `makerspace` command to its end. */
export function runCommand(settings: Settings, ...args: string[]) {
  return new Promise<{ status: number; stdout: string; stderr: string }>((resolve) => {
    execFile(process.execPath, [PROGRAM, ...args], { env: settings }, (error, stdout, stderr) =>
      resolve({ status: Number(error?.code ?? 0), stdout, stderr }),
    );
  });
}

/** Starts the built `makerspace serve` as a process of its own, and waits until it listens. */
export async function spawnServer(
  settings: Settings,
  command = [process.execPath, PROGRAM, 'serve'],
  cwd?: string,
) {
  const child = spawn(command[0], command.slice(1), {
    cwd,
    env: { PATH: process.env.PATH, PORT: '0', ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const kill = () => child.kill('SIGKILL');
  process.once('exit', kill);
  const exited = once(child, 'exit').finally(() => process.off('exit', kill));
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const listening = /listening at (http:[^"]+)/.exec(line);
      if (listening) resolve(listening[1]);
    });
    exited.then(([status]) => reject(new Error(`The server exited with ${status}`)));
  });
  return {
    url,
    child,
    /** Returns the exit status. */
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}

/**
 * A server process to measure or kill, and `setup`, an in-process server on the same data for
 * `seedHub` and signing in. `createClient(url, account.token)` calls the process.
 */
export async function spawnWithSetup(env: Record<string, string> = {}) {
  const setup = await startServer({ env, onDisk: true });
  const server = await spawnServer(setup.settings);
  return { ...server, setup, stop: () => server.stop().then(() => setup.stop()) };
}
