import type { Command } from 'commander';
import { resetMfa } from '../mfa/mfa.service.js';
import { findUserId } from '../users/users.repository.js';
import { emailSchema } from '../users/users.schemas.js';
import { runWithContext } from './context.js';

export function registerAccountCommands(program: Command): void {
  program
    .command('reset-mfa')
    .description('turn off two-factor for a user who lost their phone, and end their sessions')
    .argument('<email>')
    .action((emailArgument: string) =>
      runWithContext(async ({ database }) => {
        const email = emailSchema.safeParse(emailArgument).data;
        const userId = email && (await findUserId(database, email));
        if (!userId) throw new Error(`No user has the email ${JSON.stringify(emailArgument)}`);
        await resetMfa(database, userId);
        console.log(`Two-factor is off for ${email}, and all their sessions have ended.`);
      }),
    );
}
