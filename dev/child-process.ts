import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

/** Runs a Node script in a process group of its own, so that `stop` also ends its workers. */
export function startNodeProcess(args: string[], options: SpawnOptions) {
  const child = spawn(process.execPath, args, { ...options, detached: true });
  const exited = once(child, 'exit');

  function signalGroup() {
    const isRunning = child.exitCode === null && child.signalCode === null;
    if (isRunning && child.pid) process.kill(-child.pid, 'SIGTERM');
  }
  process.once('exit', signalGroup);

  return {
    exited,
    async stop() {
      signalGroup();
      await exited;
    },
  };
}

/** Starts the server's dev entry, which creates, migrates and seeds its database as needed. */
export function startApiProcess(env: Record<string, string>, stdout: 'inherit' | 'ignore') {
  return startNodeProcess(['--import', 'tsx', 'dev/main.ts'], {
    cwd: 'server',
    env: { ...process.env, ...env },
    stdio: ['ignore', stdout, 'inherit'],
  });
}
