import type { Command } from 'commander';
import { resetMfa } from '../mfa/mfa.service.js';
import { runWithContext } from './context.js';
import { getUserByEmailArgument } from './user-arguments.js';

export function registerAccountCommands(program: Command): void {
  program
    .command('reset-mfa')
    .description('turn off two-factor for a user who lost their phone, and end their sessions')
    .argument('<EMAIL>')
    .action((emailArgument: string) =>
      runWithContext(async ({ database }) => {
        const { id, email } = await getUserByEmailArgument(database, emailArgument);
        await resetMfa(database, id);
        console.log(`Two-factor is off for ${email}, and all their sessions have ended.`);
      }),
    );
}
