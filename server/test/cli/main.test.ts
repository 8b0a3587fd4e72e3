import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createTestApp } from '../support/test-app.js';

const { config, database } = await createTestApp();

function runProcess(...commandArguments: string[]) {
  return promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'src/cli/main.ts', ...commandArguments],
    {
      cwd: path.resolve(import.meta.dirname, '../..'),
      env: { ...process.env, DATABASE_URL: config.databaseUrl },
    },
  );
}

test('prints a failure as one line and exits with code 1', async () => {
  await expect(runProcess('revoke-editor', 'ana')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^EMAIL "ana" is not an e-mail address$/m),
  });
});

test('quotes an option value that is not in decimal degrees', async () => {
  await expect(
    runProcess('create-venue', '--name', 'Sala', '--lat', '38.71,-9.14', '--lng', '0'),
  ).rejects.toMatchObject({ stderr: expect.stringMatching(/'38.71,-9.14'.*decimal degrees/) });
});

test('names the migrate command when a table is missing', async () => {
  await sql`drop table review_reports`.execute(database);

  await expect(runProcess('list-reports')).rejects.toMatchObject({
    stderr: expect.stringContaining('Run the migrate command'),
  });
});
