import { fork } from 'node:child_process';
import { once } from 'node:events';
import { testEnvironment } from './environment.js';

export interface ServerProcess {
  url: string;
  getPeakMemoryKilobytes: () => Promise<number>;
  /** Sends the signal and returns the exit code, which is null after SIGKILL. */
  stop: (signal?: NodeJS.Signals) => Promise<number | null>;
}

/** Starts the server in a child process, on a loopback port, with the real clock and no rate limits. */
export async function spawnServer(environment: Record<string, string>): Promise<ServerProcess> {
  const child = fork(new URL('server-entry.ts', import.meta.url), {
    // The heap flags are those of `npm start`.
    execArgv: ['--max-semi-space-size=16', '--max-old-space-size=1024', '--import', 'tsx'],
    env: { ...process.env, ...testEnvironment, ...environment },
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
  });
  const exited = once(child, 'exit');

  async function receiveNumber(): Promise<number> {
    const [message] = await Promise.race([once(child, 'message'), exited]);
    if (child.exitCode !== null) throw new Error(`The server exited with code ${child.exitCode}`);
    return message;
  }

  return {
    url: `http://127.0.0.1:${await receiveNumber()}`,
    getPeakMemoryKilobytes: () => {
      child.send('memory');
      return receiveNumber();
    },
    stop: async (signal = 'SIGTERM') => {
      child.kill(signal);
      await exited;
      return child.exitCode;
    },
  };
}
