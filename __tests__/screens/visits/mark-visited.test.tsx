import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeLocation, type FakeLocationOptions } from '../../support/fake-location';
import { createProblem, type ApiHandlers } from '../../support/fake-api';
import {
  buildExhibition,
  buildVenueDetails,
  EXHIBITION_ID,
  VENUE_ID,
} from '../../support/fixtures';
import { advanceTime } from '../../support/interactions';
import { EXHIBITION_PATH, failTemporarily, renderMemberApp } from '../../support/member-app';
import { renderApp } from '../../support/render-app';
import { buildVisit, ENTRANCE, moveNorth } from '../../support/visit-fixtures';

// The kept entrance fix expires at local midnight, so these tests run at noon.
const NOON = new Date(2027, 1, 10, 12);

async function openExhibition(locationOptions: FakeLocationOptions, api: ApiHandlers = {}) {
  const location = createFakeLocation(locationOptions);
  const app = await renderMemberApp(EXHIBITION_PATH, {
    adapters: { location },
    api: { [`GET ${EXHIBITION_PATH}`]: buildExhibition(), 'POST /visits': failTemporarily, ...api },
  });
  const button = await screen.findByRole('button', { name: 'Mark as visited' });
  return { app, location, button };
}

beforeEach(() => jest.useFakeTimers({ now: NOON }));

it('offers Rate at once and marks the visit as waiting while it cannot be sent', async () => {
  const { button } = await openExhibition({ position: ENTRANCE });

  await fireEvent.press(button);

  expect(await screen.findByRole('button', { name: 'Rate' })).toBeOnTheScreen();
  expect(screen.getByText('Waiting to send')).toBeOnTheScreen();
  expect(screen.getByText("You're here")).toBeOnTheScreen();
});

it('keeps Rate when the connection drops right after the visit is accepted', async () => {
  const { app, button } = await openExhibition(
    { position: ENTRANCE },
    { 'POST /visits': buildVisit() },
  );
  app.api.handlers[`GET ${EXHIBITION_PATH}`] = failTemporarily;

  await fireEvent.press(button);

  await waitFor(() => expect(app.stores.writeQueue.getState().writes).toEqual([]));
  expect(await screen.findByRole('button', { name: 'Rate' })).toBeOnTheScreen();
});

it('accepts a fix that qualifies while sampling', async () => {
  const { button, location } = await openExhibition({ position: { ...ENTRANCE, accuracyM: 120 } });
  await fireEvent.press(button);

  await act(() => location.moveTo({ ...ENTRANCE, accuracyM: 20 }));

  expect(await screen.findByRole('button', { name: 'Rate' })).toBeOnTheScreen();
});

it.each([
  ['no position', null, /couldn’t find its position/],
  ['a coarse position', { ...ENTRANCE, accuracyM: 51 }, /isn’t exact enough/],
  ['a position 40 m away', moveNorth(ENTRANCE, 40), /You’re 40 m from the entrance/],
])('names the failed check after sampling %s for 20 s', async (_subject, position, message) => {
  const { app, button } = await openExhibition({ position });
  await fireEvent.press(button);

  await advanceTime(20_000);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(app.getBodies('POST /visits')).toEqual([]);
});

it.each([
  ['mocked', { ...ENTRANCE, isMocked: true }, /simulated location/],
  ['2 km away', moveNorth(ENTRANCE, 2000), /You’re 2.0 km from the entrance/],
])('answers at once when the fix is %s', async (_condition, position, message) => {
  const { button } = await openExhibition({ position });

  await fireEvent.press(button);

  expect(screen.getByText(message)).toBeOnTheScreen();
});

it.each([
  ['denied', { status: 'denied' as const }, /needs your location to check/],
  ['approximate', { isPrecise: false }, /Your location is approximate/],
])('disables the button when location is %s', async (_condition, permission, explanation) => {
  await openExhibition({ permission, position: { ...ENTRANCE, accuracyM: 3000 } });

  expect(await screen.findByText(explanation)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Mark as visited' })).toBeDisabled();
});

it('submits the entrance fix, with its time, after positioning has failed indoors', async () => {
  const { app, button, location } = await openExhibition({ position: null });
  const entranceTime = new Date();
  await act(() => location.moveTo({ ...ENTRANCE, timestamp: entranceTime.getTime() }));
  jest.setSystemTime(entranceTime.getTime() + 3_600_000);
  await act(() => location.moveTo({ ...moveNorth(ENTRANCE, 80), accuracyM: 300 }));

  await fireEvent.press(button);

  await waitFor(() =>
    expect(app.getBodies('POST /visits')[0]).toEqual({
      exhibitionId: EXHIBITION_ID,
      ...ENTRANCE,
      accuracyM: 10,
      arrivedAt: entranceTime.toISOString(),
    }),
  );
});

it("marks the venue's other exhibition with one tap", async () => {
  const exhibitions = [buildExhibition(), buildExhibition({ id: 'other', title: 'Silver Rain' })];
  const { app, button } = await openExhibition(
    { position: ENTRANCE },
    { [`GET /venues/${VENUE_ID}`]: buildVenueDetails({ exhibitions }) },
  );
  await fireEvent.press(button);

  await fireEvent.press(await screen.findByRole('button', { name: 'Saw it: Silver Rain' }));

  expect(app.stores.writeQueue.getState().writes.map(({ exhibition }) => exhibition.id)).toEqual([
    EXHIBITION_ID,
    'other',
  ]);
});

it("lists the venue's other exhibitions whatever the map's filter", async () => {
  const exhibitions = [buildExhibition(), buildExhibition({ id: 'other', title: 'Silver Rain' })];
  const { app, button } = await openExhibition(
    { position: ENTRANCE },
    {
      [`GET /venues/${VENUE_ID}`]: ({ url }) =>
        buildVenueDetails({
          exhibitions: url.searchParams.get('filter') === 'all' ? exhibitions : [],
        }),
    },
  );
  await act(() => app.stores.map.setState({ filter: 'fair' }));

  await fireEvent.press(button);

  expect(await screen.findByRole('button', { name: 'Saw it: Silver Rain' })).toBeOnTheScreen();
});

it("shows the reason for the server's refusal and withdraws Rate", async () => {
  const { button } = await openExhibition(
    { position: ENTRANCE },
    { 'POST /visits': createProblem(403, 'arrival_in_future') },
  );

  await fireEvent.press(button);

  expect(await screen.findByText(/Your phone’s clock is ahead/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Rate' })).toBeNull();
});

it('keeps no position for a guest at the entrance', async () => {
  const app = await renderApp(EXHIBITION_PATH, {
    position: ENTRANCE,
    api: { [`GET ${EXHIBITION_PATH}`]: buildExhibition() },
  });

  await screen.findByRole('button', { name: 'Sign in' });

  expect(app.stores.entranceFixes.getState().entranceFixes).toEqual([]);
});
