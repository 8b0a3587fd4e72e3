import { expect, test } from 'vitest';
import { registerReviewCommands } from '../../src/cli/review-commands.js';
import { createCommandRunner } from '../support/commands.js';
import { createTestApp } from '../support/test-app.js';

const { request, factories, config } = await createTestApp();
const runCommand = createCommandRunner(registerReviewCommands, config.databaseUrl);

async function createReportedReview(text: string) {
  const review = await factories.createReview({ text });
  const reporter = await factories.createUser();
  const sendReport = () =>
    request.post(`/reviews/${review.id}/report`).set(reporter.headers).expect(204);
  await sendReport();
  return { ...review, sendReport };
}

test("list-reports counts a member's repeated report once", async () => {
  const review = await createReportedReview('Spam');
  await review.sendReport();

  expect(await runCommand('list-reports')).toContain(`${review.id}\n  reports: 1,`);
});

test('list-reports puts the most reported review first', async () => {
  const mostReported = await createReportedReview('Spam');
  const { headers } = await factories.createUser();
  await request.post(`/reviews/${mostReported.id}/report`).set(headers).expect(204);
  const leastReported = await createReportedReview('Rude');

  expect(await runCommand('list-reports')).toMatch(
    new RegExp(`${mostReported.id}.*${leastReported.id}`, 's'),
  );
});

test('list-reports escapes control characters in the text', async () => {
  await createReportedReview('Red\u001b[31m');

  expect(await runCommand('list-reports')).toContain('"Red\\u001b[31m"');
});

test('hide-review removes the review from the tally and from the reports', async () => {
  const review = await createReportedReview('Spam');

  await runCommand('hide-review', review.id);

  expect((await request.get(`/exhibitions/${review.exhibitionId}`)).body.thumbsUp).toBe(0);
  expect(await runCommand('list-reports')).not.toContain(review.id);
});

test.each(['abc', '00000000-0000-4000-8000-000000000000'])(
  'hide-review names the unknown id %s',
  async (id) => {
    await expect(runCommand('hide-review', id)).rejects.toThrow(`REVIEW_ID "${id}"`);
  },
);
