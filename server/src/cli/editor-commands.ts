import type { Command } from 'commander';
import type { Database } from '../database/connection.js';
import { grantEditor, revokeEditor } from '../editors/editors.repository.js';
import { idSchema } from '../http/schemas.js';
import { upsertUser } from '../users/users.repository.js';
import { findVenueRow } from '../venues/venues.repository.js';
import { runWithContext } from './context.js';
import { getUserByEmailArgument, parseEmailArgument } from './user-arguments.js';

async function runGrantEditor(database: Database, email: string, venueId: string): Promise<void> {
  const id = idSchema.safeParse(venueId.trim()).data;
  const venue = id && (await findVenueRow(database, id));
  if (!venue) throw new Error(`VENUE_ID ${JSON.stringify(venueId)} is not the id of a venue`);
  await grantEditor(database, await upsertUser(database, email), venue.id);
  console.log(`${email} can edit ${venue.name}.`);
}

async function runRevokeEditor(database: Database, emailArgument: string): Promise<void> {
  const { id, email } = await getUserByEmailArgument(database, emailArgument);
  const venueCount = await revokeEditor(database, id);
  console.log(`Revoked the rights of ${email} to ${venueCount} venue(s).`);
}

export function registerEditorCommands(program: Command): void {
  program
    .command('grant-editor')
    .description('let a user edit a venue; the account is created if there is none')
    .argument('<EMAIL>')
    .argument('<VENUE_ID>')
    .action((email: string, venueId: string) =>
      runWithContext(({ database }) =>
        runGrantEditor(database, parseEmailArgument(email), venueId),
      ),
    );

  program
    .command('revoke-editor')
    .description("remove all of a user's editor rights")
    .argument('<EMAIL>')
    .action((email: string) => runWithContext(({ database }) => runRevokeEditor(database, email)));
}
