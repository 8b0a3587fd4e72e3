import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createItineraryStore } from '@/stores/itinerary-store';

import { START_POSITION } from '../support/fake-location';
import { pressButton } from '../support/interactions';
import { restartOffline } from '../support/member-app';
import { createMemoryStorage } from '../support/memory-storage';
import { renderApp } from '../support/render-app';
import { buildNumberedExhibition, renderWithBookmarks } from '../support/render-bookmarks';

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

function renderActiveItinerary(exhibitions, url = '/itinerary/guidance') {
  const storage = createMemoryStorage();
  createItineraryStore(storage).getState().start(buildItinerary(exhibitions));
  return renderApp(url, { adapters: { storage } });
}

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

describe('starting an itinerary during another', () => {
  async function startSecondItinerary(passedCount: number) {
    const app = await renderActiveItinerary([buildNumberedExhibition(1)], '/itinerary/proposal');
    await act(() => {
      app.stores.itinerary.getState().passWaypoint(passedCount - 1);
      app.stores.itinerary.setState({ proposal: buildItinerary([buildNumberedExhibition(2)]) });
    });
    await pressButton('Start the walk');
    return app;
  }

  it('replaces it once confirmed', async () => {
    await startSecondItinerary(0);

    await pressButton('Start the new walk');

    expect(await screen.findByText(/Stop 1 of 1 · Venue 2/)).toBeOnTheScreen();
  });

  it('keeps it when cancelled', async () => {
    const { stores } = await startSecondItinerary(0);

    await pressButton('Cancel');

    expect(stores.itinerary.getState().active?.itinerary.waypoints).toMatchObject([
      { venue: { name: 'Venue 1' } },
    ]);
  });

  it('does not ask when it has no waypoints left', async () => {
    await startSecondItinerary(1);

    expect(await screen.findByText(/Stop 1 of 1 · Venue 2/)).toBeOnTheScreen();
  });
});
