import { findExhibition } from '../support/database';
import { expect, getButton, test } from '../support/member-test';
import { offsetNorth } from '../support/phone';

test('Arrival', async ({ page, phone, member }) => {
  const exhibition = await findExhibition('Counterweight');
  await phone.openApp(`/exhibitions/${exhibition.id}`);
  await getButton(page, 'Take me there').click();
  await expect(page.getByText('Still to walk')).toBeVisible();

  await phone.update({ position: offsetNorth(exhibition, 20), accuracyM: 10 });

  await expect(page.getByText("You're here")).toBeVisible();
  await expect(getButton(page, 'Rate')).toBeVisible();
  await expect.poll(member.getVisits).toEqual([{ title: 'Counterweight', accuracyM: 10 }]);
});
