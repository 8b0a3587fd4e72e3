import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createProblem, failToConnect, neverRespond } from '../support/fake-api';
import {
  buildExhibition,
  buildVenue,
  buildVenueDetails,
  EXHIBITION_ID,
  VENUE_ID,
} from '../support/fixtures';
import { advanceTime } from '../support/interactions';
import { buildFairPin } from '../support/map-fixtures';
import { renderApp } from '../support/render-app';

const METERS_PER_DEGREE = 111_319.5;
const venue = buildVenue({ lat: 0, lng: 0 });

function getPosition(metersSouth: number, metersEast = 0) {
  return { lat: -metersSouth / METERS_PER_DEGREE, lng: metersEast / METERS_PER_DEGREE };
}

/** 100 m east, 300 m north, 100 m west. */
const route = {
  distanceMeters: 500,
  durationSeconds: 375,
  coordinates: [getPosition(300), getPosition(300, 100), getPosition(0, 100), venue].map(
    ({ lat, lng }) => [lng, lat],
  ),
};

async function renderGuidance({ api = {}, ...options } = {}) {
  const app = await renderApp(`/guidance?venueId=${VENUE_ID}&exhibitionId=${EXHIBITION_ID}`, {
    position: getPosition(300),
    ...options,
    api: {
      [`GET /exhibitions/${EXHIBITION_ID}`]: buildExhibition({ venue }),
      'GET /route': route,
      ...api,
    },
  });
  return {
    ...app,
    moveTo: (position) => act(() => app.adapters.location.moveTo(position)),
    countRouteRequests: () => app.getBodies('GET /route').length,
  };
}

it('counts the remaining distance down along the route', async () => {
  const app = await renderGuidance();
  await screen.findByText('500 m');

  await app.moveTo(getPosition(200, 100));

  expect(screen.getByText('300 m')).toBeOnTheScreen();
});

it('requests a new route off the line, but not within 15 s of the last', async () => {
  const app = await renderGuidance();
  await screen.findByText('500 m');

  await app.moveTo(getPosition(300, -60));
  await advanceTime(13_000);
  expect(app.countRouteRequests()).toBe(1);
  await advanceTime(2500);
  expect(app.countRouteRequests()).toBe(2);
});

it('turns the arrow by 2 degrees from a heading of 359 to 1', async () => {
  const app = await renderGuidance();
  await screen.findByText('500 m');

  for (const [heading, rotate] of [
    [359, '1deg'],
    [1, '-1deg'],
  ]) {
    await act(() => app.adapters.location.turnTo(heading));
    await advanceTime(500);
    expect(screen.getByTestId('compass-arrow')).toHaveAnimatedStyle({ transform: [{ rotate }] });
  }
});

it('turns the arrow with no React render', async () => {
  const app = await renderGuidance();
  await screen.findByText('500 m');
  await act(() => app.adapters.location.turnTo(0));
  await advanceTime(3000);
  const commitCount = app.getCommitCount();

  for (let heading = 1; heading <= 60; heading += 1) {
    await act(() => app.adapters.location.turnTo(heading));
    await advanceTime(16);
  }
  await advanceTime(500);

  expect(screen.getByTestId('compass-arrow')).toHaveAnimatedStyle({
    transform: [{ rotate: '-60deg' }],
  });
  expect(app.getCommitCount()).toBe(commitCount);
});

it('notes that the arrow is north-up when no heading arrives', async () => {
  await renderGuidance();
  await screen.findByText('500 m');

  await advanceTime(2000);

  expect(screen.getByText(/No compass reading/)).toBeOnTheScreen();
});

it('falls back to the straight-line distance and the maps app without streets', async () => {
  await renderGuidance({ api: { 'GET /route': createProblem(404, 'no_streets') } });

  expect(await screen.findByRole('button', { name: 'Open in maps app' })).toBeOnTheScreen();
  expect(screen.getByText('300 m')).toBeOnTheScreen();
});

it('shows the compass and the straight-line distance without a network', async () => {
  await renderGuidance({ api: { 'GET /route': failToConnect } });

  expect(await screen.findByText(/^No connection, so no route/)).toBeOnTheScreen();
  expect(screen.getByText('300 m')).toBeOnTheScreen();
  expect(
    screen.getByRole('img', { name: 'Compass. The venue is to the north.' }),
  ).toBeOnTheScreen();
});

it('offers Retry when the route times out', async () => {
  await renderGuidance({ api: { 'GET /route': neverRespond } });
  await screen.findByText('Finding the way…');

  await advanceTime(10_500);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('requests a route over 2 km only when asked to', async () => {
  const app = await renderGuidance({ position: getPosition(2001) });
  const walkButton = await screen.findByRole('button', { name: 'Show the walking route' });
  expect(app.countRouteRequests()).toBe(0);

  await fireEvent.press(walkButton);

  await waitFor(() => expect(app.countRouteRequests()).toBe(1));
});

it('says so when no maps app opens', async () => {
  const app = await renderGuidance({ position: getPosition(3500) });
  app.adapters.system.openUrl.mockRejectedValue(new Error('No activity found'));

  await fireEvent.press(await screen.findByRole('button', { name: 'Open in maps app' }));

  expect(await screen.findByText('No maps app could be opened.')).toBeOnTheScreen();
});

it('warns when the venue will be closed on arrival', async () => {
  const toInstant = (minutes) => new Date(Date.now() + minutes * 60_000).toISOString();
  const openingSchedule = {
    intervals: [{ opensAt: toInstant(-60), closesAt: toInstant(5), utcOffsetMinutes: 0 }],
    validUntil: toInstant(600),
  };
  await renderGuidance({
    api: {
      [`GET /exhibitions/${EXHIBITION_ID}`]: buildExhibition({
        venue: { ...venue, openingSchedule },
      }),
    },
  });

  expect(await screen.findByText('It will be closed when you arrive.')).toBeOnTheScreen();
});

it('asks for precise location when it is approximate', async () => {
  await renderGuidance({
    permission: { isPrecise: false },
    position: { ...getPosition(300), accuracyM: 3000 },
  });

  expect(await screen.findByRole('button', { name: 'Allow precise location' })).toBeOnTheScreen();
});

it('explains that guidance needs location when it is denied', async () => {
  await renderGuidance({ permission: { status: 'denied', canAskAgain: false } });

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

describe('arrival', () => {
  it('opens the exhibition within 30 m', async () => {
    const app = await renderGuidance();
    await screen.findByText('500 m');

    await app.moveTo(getPosition(29));

    await waitFor(() =>
      expect(app.getPathnameWithParams()).toBe(`/exhibitions/${EXHIBITION_ID}?arrived=1`),
    );
  });

  it.each([
    ['31 m away', getPosition(31)],
    ['with an accuracy of 51 m', { ...getPosition(5), accuracyM: 51 }],
    ['with a mocked fix', { ...getPosition(5), isMocked: true }],
  ])('does not happen %s', async (_name, position) => {
    const app = await renderGuidance();
    await screen.findByText('500 m');

    await app.moveTo(position);
    await advanceTime(500);

    expect(app.getPathname()).toBe('/guidance');
  });

  it('opens the exhibition without arriving when the fix near the door is too coarse', async () => {
    const app = await renderGuidance({ position: { ...getPosition(40), accuracyM: 80 } });

    await fireEvent.press(await screen.findByRole('button', { name: 'Open exhibition' }));

    await waitFor(() => expect(app.getPathnameWithParams()).toBe(`/exhibitions/${EXHIBITION_ID}`));
  });

  it("opens a fair's sheet on the map", async () => {
    const app = await renderApp(`/guidance?venueId=${VENUE_ID}`, {
      position: getPosition(10),
      api: { [`GET /venues/${VENUE_ID}`]: buildVenueDetails({ ...venue, kind: 'fair' }) },
    });

    await waitFor(() => expect(app.getPathname()).toBe('/'));
    expect(app.stores.map.getState().sheet).toEqual({ type: 'venue', venueId: VENUE_ID });
  });

  it('lets the screen sleep again', async () => {
    const app = await renderGuidance();
    await screen.findByText('500 m');
    const releaseScreen = app.adapters.system.keepScreenAwake.mock.results.at(-1).value;

    await app.moveTo(getPosition(5));

    await waitFor(() => expect(releaseScreen).toHaveBeenCalled());
  });
});

describe('to a fair', () => {
  function renderFairGuidance() {
    const fair = {
      ...buildFairPin(['Andersby']).details,
      lat: 0,
      lng: 0,
      fair: { name: 'Northlight Art Fair' },
    };
    return renderApp('/guidance?venueId=hall', {
      position: getPosition(300),
      api: {
        'GET /venues/hall': fair,
        'GET /route': route,
        'GET /exhibitions/exhibition-0': fair.exhibitions[0],
      },
    });
  }

  it("is titled with the fair's name", async () => {
    await renderFairGuidance();

    expect(await screen.findByRole('heading', { name: 'Northlight Art Fair' })).toBeOnTheScreen();
  });

  it("stores the booths' exhibitions for offline use", async () => {
    const app = await renderFairGuidance();

    await waitFor(() =>
      expect(app.adapters.cacheStorage.getAllKeys()).toContainEqual(
        expect.stringContaining('exhibition-0'),
      ),
    );
  });
});
