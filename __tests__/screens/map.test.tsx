import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { REQUEST_TIMEOUT_MS } from '@/libs/api/api-client';
import { DAY_MS } from '@/libs/dates/dates';
import { WORLD_CAMERA } from '@/libs/map/camera';

import { neverRespond } from '../support/fake-api';
import { START_POSITION } from '../support/fake-location';
import { advanceTime } from '../support/interactions';
import { buildVenuePin } from '../support/map-fixtures';
import { buildViewport, renderMap } from '../support/render-map';

const LISBON = { lat: 38.71, lng: -9.14, zoom: 15 };
const lisbonVenue = { id: 'lisbon', name: 'Sala do Tejo', lat: LISBON.lat, lng: LISBON.lng };

describe('the camera', () => {
  it('centres on the device', async () => {
    const { map } = await renderMap(buildViewport());

    await waitFor(() => expect(map.getCamera()?.lng).toBeCloseTo(START_POSITION.lng));
  });

  it('shows the world and its venues when the position request never resolves', async () => {
    const { map, waitForVenues } = await renderMap(buildViewport(buildVenuePin()), {
      position: null,
    });

    expect(await waitForVenues()).toBeEnabled();
    expect(map.getCamera()?.zoom).toBe(WORLD_CAMERA.zoom);
  });

  it('stays where the user panned when the first fix comes late', async () => {
    const { map, adapters } = await renderMap(buildViewport(), { position: null });

    await map.panTo(LISBON);
    await act(() => adapters.location.moveTo(START_POSITION));

    expect(map.getCamera()).toEqual(LISBON);
  });

  it('flies to a focus and shows its notice', async () => {
    const { map, stores } = await renderMap(buildViewport());

    await act(() => stores.map.getState().focusOn(LISBON, 'Nothing is on in Lisbon.'));

    expect(map.getCamera()?.lng).toBeCloseTo(LISBON.lng);
    expect(screen.getByText('Nothing is on in Lisbon.')).toBeOnTheScreen();
  });

  it('returns to the device on the locate button', async () => {
    const { map } = await renderMap(buildViewport());
    await map.panTo(LISBON);

    await fireEvent.press(screen.getByRole('button', { name: 'Show my position' }));

    expect(map.getCamera()?.lng).toBeCloseTo(START_POSITION.lng);
  });
});

describe('location', () => {
  it('offers Sign in and the settings to a guest who denied it', async () => {
    await renderMap(buildViewport(), { permission: { status: 'denied', canAskAgain: false } });

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('centres on the device once the user allows it', async () => {
    const { map } = await renderMap(buildViewport(), { permission: { status: 'undetermined' } });

    await fireEvent.press(await screen.findByRole('button', { name: 'Allow location' }));

    await waitFor(() => expect(map.getCamera()?.lng).toBeCloseTo(START_POSITION.lng));
  });
});

describe('loading', () => {
  it('keeps the previous pins until the next area answers', async () => {
    const { map, api, getPinNames, waitForVenues } = await renderMap(
      buildViewport(buildVenuePin()),
    );
    await waitForVenues();

    api.handlers['GET /venues'] = neverRespond;
    await map.panTo(LISBON);

    expect(getPinNames()).toEqual(['Galleria Kajo']);
  });

  it('ignores a response that arrives after a newer one', async () => {
    let answerFirstRequest = () => {};
    const firstResponse = new Promise((resolve) => {
      answerFirstRequest = () => resolve(buildViewport(buildVenuePin()));
    });
    const { map, api, getPinNames, waitForVenues } = await renderMap(() => firstResponse);

    api.handlers['GET /venues'] = buildViewport(buildVenuePin(lisbonVenue));
    await map.panTo(LISBON);
    await waitForVenues();
    answerFirstRequest();
    await advanceTime(100);

    expect(getPinNames()).toEqual(['Sala do Tejo']);
  });

  it('reports a timeout and loads the area on Retry', async () => {
    const { api, waitForVenues } = await renderMap(neverRespond);
    await advanceTime(REQUEST_TIMEOUT_MS + 100);
    expect(await screen.findByText(/taking too long/)).toBeOnTheScreen();

    api.handlers['GET /venues'] = buildViewport(buildVenuePin());
    await fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await waitForVenues()).toBeOnTheScreen();
  });

  it('offers to zoom out of an empty area', async () => {
    const { map } = await renderMap(buildViewport());

    await fireEvent.press(await screen.findByRole('button', { name: 'Zoom out' }));

    expect(map.getCamera()?.zoom).toBeLessThan(12);
  });

  it('says so where the server has no street tiles', async () => {
    await renderMap(buildViewport(), { api: { 'GET /tiles/coverage': { areas: [] } } });

    expect(await screen.findByText('No street map for this area yet')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  it('requests the chosen filter', async () => {
    const { api } = await renderMap(buildViewport());

    await fireEvent.press(screen.getByRole('radio', { name: 'Independent' }));

    await waitFor(() =>
      expect(api.requests.map(({ url }) => url.searchParams.get('filter'))).toContain(
        'independent',
      ),
    );
  });

  it('keeps only open venues under "Open now"', async () => {
    const toInstant = (dayCount: number) => new Date(Date.now() + dayCount * DAY_MS).toISOString();
    const interval = { opensAt: toInstant(-1), closesAt: toInstant(1), utcOffsetMinutes: 0 };
    const validUntil = toInstant(2);
    const { getPinNames, waitForVenues } = await renderMap(
      buildViewport(
        buildVenuePin({ openingSchedule: { intervals: [interval], validUntil } }),
        buildVenuePin({ ...lisbonVenue, openingSchedule: { intervals: [], validUntil } }),
      ),
    );
    await waitForVenues();

    await fireEvent.press(screen.getByRole('checkbox', { name: 'Open now' }));

    expect(getPinNames()).toEqual(['Galleria Kajo']);
  });
});
