import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createBookmarkStore } from '@/stores/bookmark-store';
import { createItineraryStore } from '@/stores/itinerary-store';

import { createProblem, failToConnect } from '../support/fake-api';
import { START_POSITION } from '../support/fake-location';
import { buildExhibition, buildVenue } from '../support/fixtures';
import { restartOffline } from '../support/member-app';
import { createMemoryStorage } from '../support/memory-storage';
import { renderApp } from '../support/render-app';

/** Each is 111 m further north of the start than the one before; number 0 is at the start. */
function buildNumberedExhibition(number: number, overrides = {}) {
  const venue = buildVenue({
    id: `venue-${number}`,
    name: `Venue ${number}`,
    ...START_POSITION,
    lat: START_POSITION.lat + number / 1000,
  });
  return buildExhibition({
    id: `exhibition-${number}`,
    title: `Show ${number}`,
    venue,
    ...overrides,
  });
}

function buildItinerary(exhibitions, skipped = []) {
  const now = new Date().toISOString();
  const waypoints = exhibitions.map((exhibition) => ({
    venue: exhibition.venue,
    leg: null,
    arrivesAt: now,
    departsAt: now,
    waitingSeconds: 0,
    exhibitions: [
      { ...exhibition, viewingStartsAt: now, viewingEndsAt: now, hasUnknownHours: true },
    ],
  }));
  return {
    startsAt: now,
    endsAt: now,
    distanceMeters: 300,
    walkingSeconds: 225,
    waypoints,
    skipped,
  };
}

function renderWithBookmarks(url: string, exhibitions, api = {}) {
  const storage = createMemoryStorage();
  exhibitions.forEach(createBookmarkStore(storage).getState().putBookmark);
  const exhibitionHandlers = Object.fromEntries(
    exhibitions.map((exhibition) => [`GET /exhibitions/${exhibition.id}`, exhibition]),
  );
  return renderApp(url, {
    adapters: { storage },
    api: { ...exhibitionHandlers, 'GET /venues': { venues: [], clusters: [] }, ...api },
  });
}

function renderActiveItinerary(exhibitions, url = '/itinerary/guidance') {
  const storage = createMemoryStorage();
  createItineraryStore(storage).getState().start(buildItinerary(exhibitions));
  return renderApp(url, { adapters: { storage } });
}

function getListedTitles() {
  return screen.queryAllByText(/^Show \d+$/).map((element) => element.props.children);
}

describe('bookmarks', () => {
  it('are listed nearest first', async () => {
    await renderWithBookmarks('/bookmarks', [
      buildNumberedExhibition(2),
      buildNumberedExhibition(1),
    ]);

    await waitFor(() => expect(getListedTitles()).toEqual(['Show 1', 'Show 2']));
  });

  it('drop out once ended', async () => {
    const ended = buildNumberedExhibition(1, { endsAt: new Date(Date.now() - 1000).toISOString() });
    await renderWithBookmarks('/bookmarks', [ended]);

    expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
  });

  it('drop out once no longer listed', async () => {
    await renderWithBookmarks('/bookmarks', [buildNumberedExhibition(1)], {
      'GET /exhibitions/exhibition-1': createProblem(404, 'not_found'),
    });

    expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
  });

  it('open offline with an empty cache', async () => {
    await renderWithBookmarks('/exhibitions/exhibition-1', [buildNumberedExhibition(1)], {
      'GET /exhibitions/exhibition-1': failToConnect,
      'GET /exhibitions/exhibition-1/reviews': failToConnect,
      'GET /tiles/coverage': failToConnect,
      'GET /venues': failToConnect,
    });

    await screen.findAllByText('Offline — showing saved data');
    expect(screen.getByRole('heading', { name: 'Show 1' })).toBeOnTheScreen();
  });

  it("keep nothing of the member's visit or review", () => {
    const store = createBookmarkStore(createMemoryStorage());
    store
      .getState()
      .putBookmark(
        buildNumberedExhibition(1, { visit: { id: 'visit' }, review: { id: 'review' } }),
      );

    expect(store.getState().exhibitions['exhibition-1']).toMatchObject({
      visit: null,
      review: null,
    });
  });
});

describe('planning', () => {
  it('sends the chosen exhibitions, start and duration', async () => {
    const exhibitions = [buildNumberedExhibition(1), buildNumberedExhibition(2)];
    const app = await renderWithBookmarks('/itinerary', exhibitions, {
      'POST /itineraries': buildItinerary(exhibitions),
    });
    await screen.findByRole('radio', { name: 'Here' });

    await fireEvent.press(screen.getByText('Show 2'));
    await fireEvent.press(screen.getByRole('radio', { name: '45 min' }));
    await fireEvent.press(screen.getByRole('button', { name: 'Plan a walk to 1 show' }));

    await screen.findByRole('button', { name: 'Start the walk' });
    const [body] = app.getBodies('POST /itineraries');
    expect(body).toEqual({
      exhibitionIds: ['exhibition-1'],
      start: START_POSITION,
      minutesPerExhibition: 45,
    });
  });

  it('refuses an eleventh exhibition', async () => {
    await renderWithBookmarks(
      '/itinerary',
      Array.from({ length: 11 }, (_, index) => buildNumberedExhibition(index + 1)),
    );

    await fireEvent.press(await screen.findByText('Show 11'));

    expect(screen.getByText('A walk has up to 10 shows.')).toBeOnTheScreen();
  });

  it('lists an exhibition that does not fit with the reason', async () => {
    const exhibition = buildNumberedExhibition(1);
    const skipped = [{ exhibitionId: exhibition.id, exhibition, reason: 'closed' }];
    await renderWithBookmarks('/itinerary', [exhibition], {
      'POST /itineraries': buildItinerary([], skipped),
    });

    await fireEvent.press(await screen.findByRole('button', { name: 'Plan a walk to 1 show' }));

    expect(await screen.findByText('Closed for the rest of that day')).toBeOnTheScreen();
  });
});

describe('an active itinerary', () => {
  it('skips to the next waypoint', async () => {
    await renderActiveItinerary([buildNumberedExhibition(1), buildNumberedExhibition(2)]);

    await fireEvent.press(await screen.findByRole('button', { name: 'Skip this stop' }));

    expect(await screen.findByText(/Stop 2 of 2/)).toBeOnTheScreen();
  });

  it('resumes at its waypoint after a restart without a network', async () => {
    const app = await renderActiveItinerary([
      buildNumberedExhibition(1),
      buildNumberedExhibition(2),
    ]);
    await fireEvent.press(await screen.findByRole('button', { name: 'Skip this stop' }));

    await restartOffline(app, '/itinerary/guidance');

    expect(await screen.findByText(/Stop 2 of 2 · Venue 2/)).toBeOnTheScreen();
  });

  it('marks an exhibition with unknown hours', async () => {
    await renderActiveItinerary([buildNumberedExhibition(1)], '/itinerary/active');

    expect(await screen.findByText('Hours unknown')).toBeOnTheScreen();
  });

  it('needs a tap for a waypoint that is within 30 m when its leg starts', async () => {
    const app = await renderActiveItinerary([buildNumberedExhibition(0)]);
    const confirmButton = await screen.findByRole('button', { name: 'I’m here' });
    await act(() => app.adapters.location.moveTo(START_POSITION));
    expect(app.getPathname()).toBe('/itinerary/guidance');

    await fireEvent.press(confirmButton);

    await waitFor(() => expect(app.getPathname()).toBe('/exhibitions/exhibition-0'));
  });
});
