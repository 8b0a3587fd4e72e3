import { Command } from 'commander';
import { vi } from 'vitest';

/** Returns a function that runs one of the registered commands and resolves to its output. */
export function createCommandRunner(
  registerCommands: (program: Command) => void,
  databaseUrl: string,
) {
  return async function runCommand(...commandArguments: string[]): Promise<string> {
    const program = new Command();
    registerCommands(program);
    vi.stubEnv('DATABASE_URL', databaseUrl);
    const log = vi.spyOn(console, 'log').mockImplementation(() => undefined);
    try {
      await program.parseAsync(commandArguments, { from: 'user' });
      return log.mock.calls.join('\n');
    } finally {
      log.mockRestore();
      vi.unstubAllEnvs();
    }
  };
}
