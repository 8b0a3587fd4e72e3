import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import type { Schemas } from '@/libs/api/types';

import { failToConnect, neverRespond } from '../support/fake-api';
import { buildExhibition, buildVenueDetails, VENUE_ID } from '../support/fixtures';
import { advanceTime, pressButton } from '../support/interactions';
import { buildFairPin, buildVenuePin } from '../support/map-fixtures';
import { buildViewport, renderMap } from '../support/render-map';
import { ENTRANCE } from '../support/visit-fixtures';

const LIST_CAMERA = { lat: 60.18, lng: 24.94, zoom: 12 };

function buildVenueWithTwoExhibitions() {
  const exhibitions = [buildExhibition(), buildExhibition({ id: 'second', title: 'Sea State' })];
  return buildVenuePin({ exhibitions });
}

async function openSheet(venue: Schemas['VenuePin'], options?: Parameters<typeof renderMap>[1]) {
  const app = await renderMap(buildViewport(venue), options);
  await app.waitForVenues();
  await app.map.pressPins(venue.id);
  return app;
}

describe('the venue sheet', () => {
  it('gives a screen reader one focusable button for each of 2 exhibitions', async () => {
    await openSheet(buildVenueWithTwoExhibitions());

    const buttons = screen.getAllByRole('button', { name: /Counterweight|Sea State/ });
    expect(buttons).toHaveLength(2);
    // An accessible ancestor would merge its children into one element.
    for (let ancestor = buttons[0]?.parent; ancestor; ancestor = ancestor.parent) {
      expect(ancestor.props.accessible).not.toBe(true);
    }
  });

  it('requests the venue when the viewport does not carry its details', async () => {
    const api = { [`GET /venues/${VENUE_ID}`]: buildVenueDetails() };

    await openSheet({ ...buildVenuePin(), details: undefined }, { api });

    expect(await screen.findByText('Counterweight')).toBeOnTheScreen();
  });

  it('names the venue and can be closed when its details fail to load', async () => {
    const api = { [`GET /venues/${VENUE_ID}`]: failToConnect };

    await openSheet({ ...buildVenuePin(), details: undefined }, { api });

    await screen.findByRole('button', { name: 'Retry' });
    expect(screen.getByRole('heading', { name: 'Galleria Kajo' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen();
  });

  it('centres on the venue before its details have loaded', async () => {
    const api = { [`GET /venues/${VENUE_ID}`]: neverRespond };

    const { map } = await openSheet({ ...buildVenuePin(), details: undefined }, { api });

    expect(map.getCamera()?.lng).toBeCloseTo(ENTRANCE.lng, 5);
  });

  it('asks which exhibition "Take me there" is for', async () => {
    const app = await openSheet(buildVenueWithTwoExhibitions());

    await fireEvent.press(screen.getByRole('button', { name: 'Take me there' }));
    const dialog = await screen.findByLabelText('Which show are you going to?');
    await fireEvent.press(within(dialog).getByRole('button', { name: 'Sea State' }));

    await waitFor(() => expect(app.getPathname()).toBe('/guidance'));
    expect(app.getSearchParams()).toEqual({ venueId: VENUE_ID, exhibitionId: 'second' });
  });

  it('disables "Take me there" without location and says why', async () => {
    await openSheet(buildVenuePin(), { permission: { status: 'denied' } });

    expect(screen.getByRole('button', { name: 'Take me there' })).toBeDisabled();
    expect(screen.getByText(/needs your location/)).toBeOnTheScreen();
  });

  it('closes on a press on the bare map', async () => {
    const { map } = await openSheet(buildVenuePin());

    await map.pressPins();

    await waitFor(() => expect(screen.queryByText('Counterweight')).toBeNull());
  });
});

describe('the fair sheet', () => {
  it('opens for selectVenue', async () => {
    const { stores, waitForVenues } = await renderMap(
      buildViewport(buildFairPin(['Atelier Arles'])),
    );
    await waitForVenues();

    await act(() => stores.map.getState().selectVenue('hall'));

    expect(screen.getByText('Hall 2, booth A1')).toBeOnTheScreen();
  });

  it('offers no guidance to a user who is at the entrance', async () => {
    const fair = buildFairPin(['Atelier Arles']);

    await openSheet(fair, { position: { lat: fair.lat, lng: fair.lng } });

    expect(screen.getByText('You’re at the fair')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Take me there' })).toBeNull();
  });

  it('narrows the exhibitors to what is typed', async () => {
    await openSheet(buildFairPin(['Atelier Arles', 'Delft Kabinet']));

    await fireEvent.changeText(screen.getByLabelText('Find an exhibitor'), 'delft');

    expect(screen.getByText('Delft Kabinet')).toBeOnTheScreen();
    expect(screen.queryByText('Atelier Arles')).toBeNull();
  });
});

describe('the venue list', () => {
  it('lists the pins that one press hit', async () => {
    const venues = ['First', 'Second', 'Third'].map((name) => buildVenuePin({ id: name, name }));
    const { map, waitForVenues } = await renderMap(buildViewport(...venues));
    await map.panTo({ lat: 60.16654, lng: 24.94118, zoom: 16 });
    await waitForVenues();

    await map.pressPins('First', 'Second');

    expect(screen.getAllByRole('button', { name: /First|Second|Third/ })).toHaveLength(2);
  });

  it('opens the sheet of a listed venue', async () => {
    const { waitForVenues } = await renderMap(buildViewport(buildVenuePin()));

    await fireEvent.press(await waitForVenues());
    await fireEvent.press(screen.getByRole('button', { name: /Galleria Kajo/ }));

    expect(screen.getByText('Counterweight')).toBeOnTheScreen();
  });
});

describe('going back from a listed venue', () => {
  // The distant venue is out of view once the camera has moved to Galleria Kajo.
  async function openListedVenue() {
    const distantVenue = buildVenuePin({ id: 'distant', name: 'Vitriini', lat: 60.19 });
    const app = await renderMap(buildViewport(buildVenuePin(), distantVenue));
    await app.map.panTo(LIST_CAMERA);
    await fireEvent.press(await screen.findByRole('button', { name: 'List 2 venues in view' }));
    const distantRow = screen.getByRole('button', { name: /Vitriini/ });
    await pressButton(/Galleria Kajo/);
    await app.map.panTo({ ...ENTRANCE, zoom: 17 });
    await advanceTime(1000);
    return { ...app, distantRow };
  }

  it('shows the rows without remounting them, which would lose the scroll position', async () => {
    const { distantRow } = await openListedVenue();

    await pressButton('Back to the list');
    await advanceTime(1000);

    expect(distantRow).toBeOnTheScreen();
  });

  it("restores the list's camera", async () => {
    const { map } = await openListedVenue();

    await pressButton('Back to the list');

    expect(map.getCamera()).toEqual(LIST_CAMERA);
  });

  it('hides the list from screen readers until then', async () => {
    await openListedVenue();

    expect(screen.queryByRole('button', { name: /Vitriini/ })).toBeNull();
  });
});
