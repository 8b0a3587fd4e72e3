import { screen, userEvent } from '@testing-library/react-native';

import type { Schemas } from '@/libs/api/types';
import { DAY_MS } from '@/libs/dates/dates';

import { failToConnect } from '../support/fake-api';
import { buildExhibition, VENUE_ID } from '../support/fixtures';
import { advanceTime, pressButton } from '../support/interactions';
import { buildFairPin, buildVenuePin } from '../support/map-fixtures';
import { buildViewport, renderMap } from '../support/render-map';
import { createSignedInStorages } from '../support/session';
import { buildVisitedExhibition, buildVisitPage, ENTRANCE } from '../support/visit-fixtures';

type RenderOptions = Parameters<typeof renderMap>[1];

/** Loads `venues` on the map, then restarts the app at their entrance without a network. */
async function renderSavedMap(venues: Schemas['VenuePin'][], options: RenderOptions = {}) {
  const firstLaunch = await renderMap(buildViewport(...venues), options);
  await firstLaunch.waitForVenues();
  await firstLaunch.unmount();

  const { storage, secureStorage, cacheStorage } = firstLaunch.adapters;
  const network = { fetch: failToConnect, watchConnection: () => () => {} };
  const app = await renderMap(failToConnect, {
    position: ENTRANCE,
    adapters: { storage, secureStorage, cacheStorage, network },
  });
  await screen.findByText('Offline — showing saved data');
  return app;
}

async function chooseFilter(name: string) {
  await userEvent.press(screen.getByRole('radio', { name }));
  await advanceTime(100);
}

// A kept entrance fix expires at local midnight.
beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 1, 10, 12) }));

it('leaves the exhibitions that have ended since out of a saved sheet', async () => {
  const endsAt = new Date(Date.now() + DAY_MS).toISOString();
  const exhibitions = [
    buildExhibition(),
    buildExhibition({ id: 'ending', title: 'Silver Rain', endsAt }),
  ];
  const { map } = await renderSavedMap([buildVenuePin({ exhibitions })]);

  jest.setSystemTime(Date.now() + 2 * DAY_MS);
  await advanceTime(30_000);
  await map.pressPins(VENUE_ID);

  expect(screen.getByText('Counterweight')).toBeOnTheScreen();
  expect(screen.queryByText('Silver Rain')).toBeNull();
});

describe('a filter that was never loaded', () => {
  const buildParticipant = () =>
    buildVenuePin({ exhibitions: [buildExhibition({ fairId: 'fair' })] });

  it.each([
    ['Independent', 'Galleria Kajo'],
    ['Fair participants', 'Northlight Hall'],
  ])('shows the saved pins that match %s', async (filterName, expectedName) => {
    const fair = { ...buildFairPin(['Atelier Arles']), lat: 60.171 };
    const { getPinNames } = await renderSavedMap([buildVenuePin(), fair]);

    await chooseFilter(filterName);

    expect(getPinNames()).toEqual([expectedName]);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('counts the venues that the saved data cannot decide', async () => {
    await renderSavedMap([buildParticipant()]);

    await chooseFilter('Fair participants');

    expect(screen.getByText(/^1 venue here can’t be filtered/)).toBeOnTheScreen();
  });

  it('says so when nothing matches', async () => {
    await renderSavedMap([buildParticipant()]);

    await chooseFilter('Independent');

    expect(screen.getByText('Nothing here matches')).toBeOnTheScreen();
  });

  it('applies to the open sheet', async () => {
    const { map } = await renderSavedMap([buildParticipant()]);
    await map.pressPins(VENUE_ID);

    await chooseFilter('Independent');

    expect(screen.getByText('No show here matches your filter.')).toBeOnTheScreen();
  });
});

describe("a booth's exhibition that was never opened", () => {
  async function openBooth(visits: Partial<Schemas['VisitEntry']>[] = []) {
    const app = await renderSavedMap([buildFairPin(['Atelier Arles', 'Delft Kabinet'])], {
      adapters: createSignedInStorages(),
      api: { 'GET /me/visits': buildVisitPage(visits) },
    });
    await app.map.pressPins('hall');
    await pressButton(/Presentation 2/);
    return app;
  }

  it('shows its title, booth and dates', async () => {
    await openBooth();

    expect(await screen.findByRole('heading', { name: 'Presentation 2' })).toBeOnTheScreen();
    expect(screen.getByText('Delft Kabinet · Hall 2, booth A2')).toBeOnTheScreen();
    expect(screen.getByText(/^31 Jan – 12 Mar/)).toBeOnTheScreen();
  });

  it('can be marked as visited and rated', async () => {
    const { stores } = await openBooth();

    await pressButton('Mark as visited');
    await pressButton('Rate');
    await userEvent.press(await screen.findByRole('radio', { name: 'Worth the walk' }));
    await pressButton('Save review');

    await screen.findByRole('button', { name: 'Edit review' });
    expect(stores.writeQueue.getState().writes).toMatchObject([
      { kind: 'visit', exhibition: { id: 'exhibition-1' } },
      { kind: 'review-save', review: { thumb: 'up' } },
    ]);
  });

  it('offers Rate for a visit that the server already has', async () => {
    await openBooth([{ exhibition: buildVisitedExhibition({ id: 'exhibition-1' }) }]);

    expect(await screen.findByRole('button', { name: 'Rate' })).toBeOnTheScreen();
  });
});
