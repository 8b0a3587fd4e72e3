import { expect, it } from 'vitest';
import { deleteExpiredCredentials } from '../../src/auth/expired-credentials.js';
import { createAccountsApp } from './accounts-app.js';

it.each([
  ['signInLinks', 60],
  ['mfaChallenges', 60],
  ['sessions', 90 * 24 * 60],
] as const)(
  'deletes a row of %s after %i minutes and no sooner',
  async (table, lifetimeMinutes) => {
    const app = await createAccountsApp();
    await app.startSignInChallenge((await app.createMfaUser()).email);
    async function countRowsAfter(minutes: number): Promise<number> {
      app.setElapsedMinutes(minutes);
      await deleteExpiredCredentials(app.dependencies);
      return (await app.database.selectFrom(table).selectAll().execute()).length;
    }

    expect(await countRowsAfter(lifetimeMinutes - 1)).toBe(1);
    expect(await countRowsAfter(lifetimeMinutes)).toBe(0);
  },
);
