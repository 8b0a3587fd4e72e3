import { findExhibition, runSql } from '../support/database';
import { offsetNorth } from '../support/phone';
import { expect, test } from '../support/test';

test("a guest's arrival opens the exhibition and stores nothing", async ({ page, phone }) => {
  const exhibition = await findExhibition('Counterweight');
  const findVisits = () => runSql('select id from visits order by id');
  const visitsBefore = await findVisits();
  await phone.openApp(`/exhibitions/${exhibition.id}`);
  await page.getByRole('button', { name: 'Take me there' }).click();
  await expect(page.getByText('Still to walk')).toBeVisible();

  await phone.update({ position: offsetNorth(exhibition, 20) });

  await expect(page.getByText(/You.re here/)).toBeVisible();
  expect(await findVisits()).toEqual(visitsBefore);
  const storedValues = await page.evaluate(() =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith('storage:'))
      .map((key) => localStorage.getItem(key)),
  );
  expect(storedValues.join()).not.toContain('accuracyM');
});
