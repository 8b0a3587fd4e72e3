import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import type { Schemas } from '@/libs/api/types';

import { createProblem, neverRespond } from '../support/fake-api';
import { buildExhibition, buildVenue, EXHIBITION_ID } from '../support/fixtures';
import { renderApp } from '../support/render-app';
import { buildWallWithWorks, buildWallWork } from '../support/wall-fixtures';

const PATH = `/exhibitions/${EXHIBITION_ID}`;
const ROUTE = `GET ${PATH}`;

function openExhibition(
  overrides: Partial<Schemas['Exhibition']>,
  options: Parameters<typeof renderApp>[1] = {},
) {
  return renderApp(PATH, { api: { [ROUTE]: buildExhibition(overrides) }, ...options });
}

it('shows the venue with its distance', async () => {
  await openExhibition({});
  expect(await screen.findByText(/^Galleria Kajo · \d+ m$/)).toBeOnTheScreen();
});

it("shows a booth's number instead of its distance", async () => {
  await openExhibition({ venue: buildVenue({ parentFairId: 'fair', address: 'Hall A, booth 1' }) });
  expect(await screen.findByText('Galleria Kajo · Hall A, booth 1')).toBeOnTheScreen();
});

it('shows the tally', async () => {
  await openExhibition({ thumbsUp: 48, thumbsDown: 3 });
  expect(await screen.findByLabelText('Visitors: 48 thumbs up, 3 thumbs down')).toBeOnTheScreen();
});

it('keeps a work without dimensions in the list of works', async () => {
  await openExhibition({
    walls: [buildWallWithWorks([buildWallWork({ title: 'Sketch', widthCm: null })])],
  });
  expect(await screen.findByRole('button', { name: 'Sketch, Aino Virta, 2025' })).toBeOnTheScreen();
});

it('opens a work with its size in inches too for an imperial user', async () => {
  await openExhibition(
    { walls: [buildWallWithWorks([buildWallWork({ widthCm: 200 })])] },
    { regionCode: 'US' },
  );
  await fireEvent.press(await screen.findByRole('button', { name: /^Square/ }));
  expect(await screen.findByText(/100 × 200 cm \(39\.4 × 78\.7 in\)/)).toBeOnTheScreen();
});

it('steps from one work to the next', async () => {
  const works = [buildWallWork(), buildWallWork({ title: 'Circle', xCm: 300 })];
  await openExhibition({ walls: [buildWallWithWorks(works)] });
  await fireEvent.press(await screen.findByRole('button', { name: /^Square/ }));
  await fireEvent.press(await screen.findByRole('button', { name: 'Next work' }));
  expect(screen.getByRole('heading', { name: 'Circle, 2025' })).toBeOnTheScreen();
});

it('expands a long text on Read more', async () => {
  await openExhibition({ text: 'Paintings about balance. '.repeat(20) });
  await fireEvent.press(await screen.findByRole('button', { name: 'Read more' }));
  expect(screen.getByText(/^Paintings about balance/)).not.toHaveProp('numberOfLines');
});

it('opens Wall View from the header', async () => {
  await openExhibition({ walls: [buildWallWithWorks([buildWallWork()])] });
  await fireEvent.press(await screen.findByRole('button', { name: 'See the walls at true scale' }));
  expect(await screen.findByText('Wall 1 of 1 · 10 × 3 m')).toBeOnTheScreen();
});

it('disables Take me there and says why when location is denied', async () => {
  await openExhibition({}, { permission: { status: 'denied' } });
  expect(await screen.findByText(/needs your location/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Take me there' })).toBeDisabled();
});

it('marks a draft', async () => {
  await openExhibition({ status: 'draft' });
  expect(await screen.findByText(/Only this venue’s editors/)).toBeOnTheScreen();
});

it('offers no guidance to an exhibition that has ended', async () => {
  await openExhibition({ endDate: '2020-03-01', endsAt: '2020-03-02T00:00:00.000Z' });
  expect(await screen.findByText('This show ended on 1 Mar 2020.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Take me there' })).toBeNull();
});

it.each([
  ['a current', {}, 2],
  ['an ended', { endsAt: '2020-03-02T00:00:00.000Z' }, 1],
  ['an upcoming', { startsAt: '2999-03-02T00:00:00.000Z', endsAt: '2999-04-02T00:00:00.000Z' }, 1],
])(
  'repeats the venue’s hours in the summary of a current exhibition only: %s one',
  async (_phase, dates, expectedCount) => {
    await openExhibition({
      ...dates,
      venue: buildVenue({ openingHours: 'By appointment', openingSchedule: null }),
    });

    expect(await screen.findAllByText('By appointment')).toHaveLength(expectedCount);
  },
);

it('says that an unknown exhibition is no longer listed', async () => {
  await renderApp(PATH);
  expect(await screen.findByText('No longer listed')).toBeOnTheScreen();
});

it('loads on Retry after a failure', async () => {
  const { api } = await renderApp(PATH, { api: { [ROUTE]: createProblem(429, 'rate_limited') } });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  api.handlers[ROUTE] = buildExhibition();
  await fireEvent.press(retryButton);
  expect(await screen.findByRole('heading', { name: 'Counterweight' })).toBeOnTheScreen();
});

it('paints a reopened exhibition with no placeholder while it reloads', async () => {
  const reviewPage = { reviews: [], nextCursor: null, reviewCount: 0 };
  const { api, queryClient } = await renderApp(PATH, {
    api: { [ROUTE]: buildExhibition(), [`${ROUTE}/reviews`]: reviewPage },
  });
  await screen.findByText(/^No reviews yet/);
  await fireEvent.press(screen.getByRole('button', { name: 'Back' }));
  expect(screen.queryByRole('heading', { name: 'Counterweight' })).toBeNull();
  Object.assign(api.handlers, { [ROUTE]: neverRespond, [`${ROUTE}/reviews`]: neverRespond });
  await act(() => queryClient.invalidateQueries({ refetchType: 'none' }));

  await act(() => router.push(PATH));

  expect(screen.getByRole('heading', { name: 'Counterweight' })).toBeOnTheScreen();
  expect(screen.queryByRole('progressbar', { name: 'Loading' })).toBeNull();
});

it('replaces an open exhibition when a refetch finds it deleted', async () => {
  const { api, queryClient } = await openExhibition({});
  await screen.findByRole('heading', { name: 'Counterweight' });
  api.handlers[ROUTE] = createProblem(404, 'not_found');

  await act(() => queryClient.invalidateQueries());

  expect(await screen.findByText('No longer listed')).toBeOnTheScreen();
});

it('shows a guest the works before the sign-in offer', async () => {
  await openExhibition({ walls: [buildWallWithWorks([buildWallWork()])] });

  const [first, second] = await screen.findAllByRole('button', { name: /^Square|^Sign in/ });

  expect(first).toHaveAccessibleName(/^Square/);
  expect(second).toHaveAccessibleName('Sign in');
});
