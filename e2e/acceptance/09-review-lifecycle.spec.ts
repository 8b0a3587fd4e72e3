import { runSql } from '../support/database';
import { expect, getButton, saveReview, test } from '../support/member-test';

const FULL_TEXT = 'Look up. '.repeat(55) + 'Twice';

test('Review lifecycle', async ({ page, phone, member }) => {
  const { id } = await member.addVisit('Counterweight');
  const [{ up, down } = { up: NaN, down: NaN }] = await runSql<{ up: number; down: number }>(
    'select thumbs_up as up, thumbs_down as down from exhibitions where id = $1',
    [id],
  );
  const expectTally = (upCount: number, downCount: number) =>
    expect(
      page.getByLabel(`Visitors: ${upCount} thumbs up, ${downCount} thumbs down`),
    ).toBeVisible();
  await phone.openApp(`/exhibitions/${id}`);

  await getButton(page, 'Rate').click();
  await saveReview(page, 'Worth the walk', FULL_TEXT);
  await expectTally(up + 1, down);
  expect(await member.getReviews()).toEqual([{ thumb: 'up', text: FULL_TEXT }]);

  await getButton(page, 'Edit review').click();
  const textField = page.getByLabel('A few words (optional)');
  await textField.press('ControlOrMeta+End');
  await textField.press('!');
  await expect(textField).toHaveValue(FULL_TEXT);
  await expect(page.getByText('500 / 500')).toBeVisible();
  await saveReview(page, 'Not for me', FULL_TEXT);
  await expectTally(up, down + 1);

  await getButton(page, 'Edit review').click();
  await getButton(page, 'Delete review').click();
  await getButton(page, 'Delete').click();
  await expectTally(up, down);
  expect(await member.getReviews()).toEqual([]);
});
