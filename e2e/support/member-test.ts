import type { Page } from '@playwright/test';

import { findExhibition, runSql } from './database';
import { signIn } from './sign-in';
import { test as base, expect } from './test';

export { expect };

/** A kept entrance fix expires at the phone's midnight, so these tests run where it is about noon. */
function getNoonTimeZone(): string {
  const hoursWest = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
}

function createMember(email: string) {
  const userId = '(select id from users where email = $1)';
  return {
    email,

    getVisits: () =>
      runSql<{ title: string; accuracyM: number }>(
        `select title, accuracy_m as "accuracyM"
         from visits join exhibitions on exhibitions.id = exhibition_id where user_id = ${userId}`,
        [email],
      ),

    getReviews: () =>
      runSql<{ thumb: string; text: string }>(
        `select thumb, text from reviews where user_id = ${userId}`,
        [email],
      ),

    /** Stores a visit to the sample exhibition `title`, and returns the exhibition. */
    async addVisit(title: string, { daysAgo = 0, thumb = '' } = {}) {
      const exhibition = await findExhibition(title);
      await runSql(
        `with visit as (
           insert into visits (user_id, exhibition_id, arrived_at, lat, lng, accuracy_m)
           values (${userId}, $2, now() - make_interval(days => $3), $4, $5, 10) returning *)
         insert into reviews (user_id, exhibition_id, visit_id, thumb)
         select user_id, exhibition_id, id, $6 from visit where $6 <> ''`,
        [email, exhibition.id, daysAgo, exhibition.lat, exhibition.lng, thumb],
      );
      return exhibition;
    },
  };
}

/** Adds `member`: a new signed-in user, deleted afterwards so that the sample tallies are restored. */
export const test = base.extend<{ member: ReturnType<typeof createMember> }>({
  timezoneId: getNoonTimeZone(),

  async member({ page, phone }, runTest) {
    const email = await signIn(page, phone);
    await runTest(createMember(email));
    await page.goto('about:blank');
    await runSql('delete from users where email = $1', [email]);
  },
});

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

/** Fills in the open Review Composer and saves. */
export async function saveReview(page: Page, thumbLabel: string, text: string): Promise<void> {
  await page.getByRole('radio', { name: thumbLabel }).click();
  await page.getByLabel('A few words (optional)').fill(text);
  await getButton(page, 'Save review').click();
  await expect(getButton(page, 'Edit review')).toBeVisible();
}
