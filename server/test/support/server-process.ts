import { fork } from 'node:child_process';
import { once } from 'node:events';
import { testEnvironment } from './environment.js';

interface ServerProcess {
  url: string;
  /** Sends the signal and returns the exit code, which is null after SIGKILL. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

/** Starts the server in a child process, on a loopback port, with the real clock and no rate limits. */
export async function spawnServer(environment: Record<string, string>): Promise<ServerProcess> {
  const child = fork(new URL('server-entry.ts', import.meta.url), {
    execArgv: ['--import', 'tsx'],
    env: { ...process.env, ...testEnvironment, ...environment },
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const exited = once(child, 'exit');
  const [port] = await Promise.race([once(child, 'message'), exited]);
  if (child.exitCode !== null) throw new Error(`The server exited with code ${child.exitCode}`);

  return {
    url: `http://127.0.0.1:${port}`,
    stop: async (signal = 'SIGTERM') => {
      child.kill(signal);
      await exited;
      return child.exitCode;
    },
  };
}
