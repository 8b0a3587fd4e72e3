import { findExhibition } from '../support/database';
import { expect, getButton, test } from '../support/member-test';
import { createSessionToken } from '../support/sign-in';
import { getStack } from '../support/stack';

test('No rating without presence', async ({ page, phone, member, request }) => {
  const { id } = await findExhibition('Counterweight');

  await phone.openApp(`/exhibitions/${id}`);
  const response = await request.put(`${getStack().apiUrl}/exhibitions/${id}/review`, {
    headers: { Authorization: `Bearer ${await createSessionToken(member.email)}` },
    data: { thumb: 'up', text: '' },
  });

  await expect(getButton(page, 'Mark as visited')).toBeVisible();
  await expect(getButton(page, 'Rate')).toHaveCount(0);
  expect(response.status()).toBe(403);
  expect(await response.json()).toMatchObject({ code: 'visit_required' });
  expect(await member.getReviews()).toEqual([]);
});
