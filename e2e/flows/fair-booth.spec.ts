import { findVenue, runSql } from '../support/database';
import { expect, getButton, saveReview, test } from '../support/member-test';
import { offsetNorth } from '../support/phone';

test("a member who arrives at a fair's entrance and loses positioning can rate a booth", async ({
  page,
  phone,
  member,
}) => {
  const hall = await findVenue('Northlight Hall');
  const [booth] = await runSql<{ title: string }>(
    `select title from exhibitions join venues on venues.id = exhibitions.venue_id
     join fairs on fairs.id = venues.parent_fair_id
     where fairs.venue_id = $1 and status = 'published' order by lower(venues.name) limit 1`,
    [hall.id],
  );
  const title = booth?.title ?? '';
  await phone.openApp(`/guidance?venueId=${hall.id}`);
  await expect(page.getByText('Still to walk')).toBeVisible();
  await phone.update({ position: offsetNorth(hall, 10) });
  await expect(page.getByLabel('Find an exhibitor')).toBeVisible();

  await phone.update({ position: offsetNorth(hall, 120), accuracyM: 400 });
  await page.getByRole('button', { name: title }).first().click();
  await getButton(page, 'Mark as visited').click();
  await getButton(page, 'Rate').click();
  await saveReview(page, 'Worth the walk', 'Best booth in the hall.');

  await expect.poll(member.getReviews).toEqual([{ thumb: 'up', text: 'Best booth in the hall.' }]);
  expect(await member.getVisits()).toEqual([{ title, accuracyM: 10 }]);
});
