import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { ApiHandlers } from '../../support/fake-api';
import { buildExhibition } from '../../support/fixtures';
import { EXHIBITION_PATH, renderMemberApp } from '../../support/member-app';
import { buildReview, buildVisit } from '../../support/visit-fixtures';

const REVIEWS_ROUTE = `GET ${EXHIBITION_PATH}/reviews`;

function buildReviewPage(ids: string[], nextCursor: string | null = null) {
  const reviews = ids.map((id) => ({ id, thumb: 'up', text: `Text ${id}`, visitMonth: '2027-01' }));
  return { reviews, nextCursor, reviewCount: ids.length };
}

function openExhibition(api: ApiHandlers) {
  return renderMemberApp(EXHIBITION_PATH, {
    api: { [`GET ${EXHIBITION_PATH}`]: buildExhibition(), ...api },
  });
}

it("lists the member's own review first", async () => {
  await openExhibition({
    [`GET ${EXHIBITION_PATH}`]: buildExhibition({
      visit: buildVisit(),
      review: buildReview({ text: 'Text own' }),
    }),
    [REVIEWS_ROUTE]: buildReviewPage(['a']),
  });

  await screen.findByText('2 reviews');

  expect(screen.getAllByText(/^Text /).map((text) => text.children[0])).toEqual([
    'Text own',
    'Text a',
  ]);
});

it.each([
  ['the rest of a long first page', ['a', 'b', 'c', 'd']],
  ['the next page', ['a']],
])('shows %s on request', async (_subject, firstIds) => {
  await openExhibition({
    [REVIEWS_ROUTE]: ({ url }: { url: URL }) =>
      url.searchParams.has('cursor') ? buildReviewPage(['d']) : buildReviewPage(firstIds, 'next'),
  });

  await fireEvent.press(await screen.findByRole('button', { name: 'More reviews' }));

  expect(await screen.findByText('Text d')).toBeOnTheScreen();
});

it('removes a review once it is reported', async () => {
  const app = await openExhibition({
    [REVIEWS_ROUTE]: buildReviewPage(['a']),
    'POST /reviews/a/report': () => {
      app.api.handlers[REVIEWS_ROUTE] = buildReviewPage([]);
      return new Response(null, { status: 204 });
    },
  });

  await fireEvent.press(await screen.findByRole('button', { name: 'Report this review' }));
  await fireEvent.press(await screen.findByRole('button', { name: 'Report' }));

  await waitFor(() => expect(screen.queryByText('Text a')).toBeNull());
});
