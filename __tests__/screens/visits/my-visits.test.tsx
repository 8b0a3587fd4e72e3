import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createProblem } from '../../support/fake-api';
import { advanceTime } from '../../support/interactions';
import {
  EXHIBITION_PATH,
  failTemporarily,
  renderMemberApp,
  restartOffline,
} from '../../support/member-app';
import { renderApp } from '../../support/render-app';
import { buildUser } from '../../support/session';
import {
  buildReviewWrite,
  buildVisit,
  buildVisitedExhibition,
  buildVisitPage,
  buildVisitWrite,
} from '../../support/visit-fixtures';

const ONE_VISIT = { 'GET /me/visits': buildVisitPage([{}]) };

it('offers Sign in to a guest', async () => {
  await renderApp('/visits');

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('shows the empty text to a member without visits', async () => {
  await renderMemberApp('/visits');

  expect(await screen.findByText('No visits yet — find a show on the map.')).toBeOnTheScreen();
});

it('groups visits by month and shows their rating state', async () => {
  const exhibition = buildVisitedExhibition({ id: 'older', title: 'Silver Rain' });
  const ratedVisit = {
    exhibition,
    arrivedAt: '2025-12-15T12:00:00Z',
    review: { thumb: 'down' as const, text: '' },
  };
  await renderMemberApp('/visits', { api: { 'GET /me/visits': buildVisitPage([{}, ratedVisit]) } });

  expect(await screen.findByRole('button', { name: 'Rate Counterweight' })).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Not for me. Edit your review of Silver Rain' }),
  ).toBeOnTheScreen();
  expect(screen.getAllByText(/^\w+ 202\d$/).map((heading) => heading.children[0])).toEqual([
    'January 2026',
    'December 2025',
  ]);
});

it('loads the next page at the end of the list', async () => {
  const secondPage = buildVisitPage([
    { exhibition: buildVisitedExhibition({ id: 'older', title: 'Silver Rain' }) },
  ]);
  await renderMemberApp('/visits', {
    api: {
      'GET /me/visits': ({ url }) =>
        url.searchParams.has('cursor') ? secondPage : buildVisitPage([{}], { nextCursor: 'next' }),
    },
  });

  await fireEvent(await screen.findByText('Counterweight'), 'endReached');

  expect(await screen.findByText('Silver Rain')).toBeOnTheScreen();
});

it('marks a deleted exhibition and offers no Rate for it', async () => {
  const page = buildVisitPage([{ exhibition: buildVisitedExhibition({ isListed: false }) }]);
  await renderMemberApp('/visits', { api: { 'GET /me/visits': page } });

  expect(await screen.findByText('No longer listed')).toBeOnTheScreen();
  expect(screen.queryByText('Rate')).toBeNull();
});

it('loads again on Retry', async () => {
  const app = await renderMemberApp('/visits', {
    api: { 'GET /me/visits': createProblem(429, 'rate_limited') },
  });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  Object.assign(app.api.handlers, ONE_VISIT);

  await fireEvent.press(retryButton);

  expect(await screen.findByText('Counterweight')).toBeOnTheScreen();
});

it('shows cached visits under the banner after a restart with an unreachable server', async () => {
  const app = await renderMemberApp('/visits', { api: ONE_VISIT });
  await screen.findByText('Counterweight');

  await restartOffline(app, '/visits');

  expect(await screen.findByText('Offline — showing saved data')).toBeOnTheScreen();
  expect(screen.getByText('Counterweight')).toBeOnTheScreen();
});

it("removes the member's responses from the cache when the session ends", async () => {
  const { adapters, stores } = await renderMemberApp('/visits', { api: ONE_VISIT });
  await screen.findByText('Counterweight');

  await act(() => stores.session.getState().endSession());

  expect(adapters.cacheStorage.getAllKeys().filter((key) => key.includes('visit'))).toEqual([]);
});

it('lists a queued visit that the cache knows nothing about', async () => {
  await renderMemberApp('/visits', {
    queuedWrites: [buildVisitWrite()],
    api: { 'GET /me/visits': failTemporarily, 'POST /visits': failTemporarily },
  });

  expect(await screen.findByText('Counterweight')).toBeOnTheScreen();
  expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
});

it("shows a refusal's reason with the review's text, and does not send the review", async () => {
  const app = await renderMemberApp('/visits', {
    queuedWrites: [buildVisitWrite(), buildReviewWrite('Go early.')],
    api: { 'POST /visits': createProblem(403, 'exhibition_ended') },
  });

  expect(
    await screen.findByText(/The show had already ended\.\s+You wrote: “Go early\.”/),
  ).toBeOnTheScreen();
  expect(app.getBodies(`PUT ${EXHIBITION_PATH}/review`)).toEqual([]);
});

it('holds a write after a 401 until its own user signs in again', async () => {
  const { api, stores } = await renderMemberApp('/visits', {
    queuedWrites: [buildVisitWrite()],
    api: { 'POST /visits': createProblem(401, 'unauthenticated') },
  });
  await screen.findByRole('button', { name: 'Sign in' });
  api.handlers['POST /visits'] = buildVisit();
  const { startSession } = stores.session.getState();

  await act(() => startSession({ sessionToken: 'other-token', user: buildUser({ id: 'user-2' }) }));
  await advanceTime(5000);
  await act(() => startSession({ sessionToken: 'new-token', user: buildUser() }));

  await waitFor(() => expect(stores.writeQueue.getState().writes).toEqual([]));
  const visitRequests = api.requests.filter(({ route }) => route === 'POST /visits');
  expect(visitRequests.map(({ headers }) => headers.get('Authorization'))).toEqual([
    'Bearer token-user-1',
    'Bearer new-token',
  ]);
});
