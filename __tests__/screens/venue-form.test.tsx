import { fireEvent, screen } from '@testing-library/react-native';

import { createProblem } from '../support/fake-api';
import { VENUE_ID } from '../support/fixtures';
import { advanceTime, enterText, pressButton } from '../support/interactions';
import { buildEditorVenue, buildListing, renderListings } from '../support/render-listings';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const NEW_URL = '/editor/venues/new';
const EDIT_URL = `/editor/venues/${VENUE_ID}`;
const api = {
  'GET /editor/city-suggestion': { suggestion: { city: 'Espoo', countryCode: 'FI' } },
  'POST /venues': buildEditorVenue(),
};

it('creates a venue at the current position, in the suggested city', async () => {
  const app = await renderListings(NEW_URL, { api, position: { lat: 60.2, lng: 24.65 } });

  await enterText('Name', ' Kulma ');
  await pressButton('Use my position');
  await screen.findByDisplayValue('Espoo');
  await pressButton('Save');

  await screen.findByText('Venue saved.');
  expect(app.getBodies('POST /venues')).toMatchObject([
    { name: 'Kulma', kind: 'gallery', lat: 60.2, lng: 24.65, city: 'Espoo', countryCode: 'FI' },
  ]);
});

it('does not take the entrance from a coarse position', async () => {
  await renderListings(NEW_URL, { position: { lat: 60.2, lng: 24.65, accuracyM: 800 } });

  await pressButton('Use my position');
  await advanceTime(15_000);

  expect(screen.getByText(/isn’t precise enough/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Latitude, longitude')).toHaveDisplayValue('');
});

it('takes the position once the permission is given', async () => {
  await renderListings(NEW_URL, { permission: { status: 'undetermined' } });

  await pressButton('Use my position');
  await pressButton('Allow location');

  expect(await screen.findByDisplayValue('60.168500, 24.944000')).toBeOnTheScreen();
});

it('sets the entrance under the pin, but only when the map is zoomed in', async () => {
  const { adapters } = await renderListings(NEW_URL);
  await pressButton('Set on map');
  await adapters.map.layOut();

  await adapters.map.panTo({ lat: 60.17, lng: 24.95, zoom: 11 });
  expect(screen.getByRole('button', { name: 'Set entrance here' })).toBeDisabled();
  await adapters.map.panTo({ lat: 60.17, lng: 24.95, zoom: 18 });
  await pressButton('Set entrance here');

  expect(screen.getByDisplayValue('60.170000, 24.950000')).toBeOnTheScreen();
});

it('offers a suggested city instead of replacing the saved one', async () => {
  await renderListings(EDIT_URL, { api });

  await enterText('Latitude, longitude', '60.2, 24.65');
  await screen.findByText(/looks to be in Espoo, FI/);
  expect(screen.getByLabelText('City')).toHaveDisplayValue('Helsinki');
  await pressButton('Use this city');

  expect(screen.getByLabelText('City')).toHaveDisplayValue('Espoo');
});

it('shows errors by their fields and sends nothing', async () => {
  const app = await renderListings(NEW_URL);

  await pressButton('Save');

  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
  expect(screen.getByText(/Set the entrance on the map/)).toBeOnTheScreen();
  expect(app.getBodies('POST /venues')).toEqual([]);
});

it('keeps the input after a failed save and retries with the same id', async () => {
  const app = await renderListings(NEW_URL, {
    api: { ...api, 'POST /venues': createProblem(500, 'internal_error') },
  });
  await enterText('Name', 'Kulma');
  await enterText('Latitude, longitude', '60.2, 24.65');
  await screen.findByDisplayValue('Espoo');

  await pressButton('Save');
  await screen.findByText(/Something went wrong on our side/);
  app.api.handlers['POST /venues'] = buildEditorVenue();
  await pressButton('Save');

  await screen.findByText('Venue saved.');
  const [firstBody, secondBody] = app.getBodies('POST /venues');
  expect(firstBody).toMatchObject({ id: expect.any(String), name: 'Kulma' });
  expect(secondBody).toEqual(firstBody);
});

it('asks which half of the day ambiguous hours mean', async () => {
  const preview = { openingSchedule: null, utcOffsetMinutes: 120, problem: 'ambiguous_time' };
  await renderListings(EDIT_URL, { api: { 'GET /opening-hours/preview': preview } });

  await enterText('Usual hours', 'Tue-Sat 7-9');

  expect(await screen.findByText(/Morning or evening/)).toBeOnTheScreen();
});

it('shows saved closed dates apart from the usual hours, and saves their removal', async () => {
  const venue = buildEditorVenue({ openingHours: 'Tue-Sat 11-18; 2999 Dec 24 off' });
  const app = await renderListings(EDIT_URL, {
    api: {
      'GET /editor/listings': { venues: [venue], exhibitions: [] },
      [`PATCH /venues/${VENUE_ID}`]: venue,
    },
  });
  await screen.findByRole('button', { name: 'First day: 24 Dec 2999' });

  await pressButton('Remove: Closed');
  await pressButton('Save');

  await screen.findByText('Venue saved.');
  expect(app.getBodies(`PATCH /venues/${VENUE_ID}`)).toMatchObject([
    { openingHours: 'Tue-Sat 11-18' },
  ]);
});

it('asks before leaving with unsaved changes', async () => {
  await renderListings('/editor');
  await pressButton(/Galleria Kajo/);
  await enterText('Name', 'Renamed');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('says what is deleted with the only venue', async () => {
  const listings = { venues: [buildEditorVenue()], exhibitions: [buildListing()] };
  await renderListings(EDIT_URL, { api: { 'GET /editor/listings': listings } });

  await pressButton('Delete venue');

  expect(await screen.findByText(/Its 1 exhibition.*no longer be an editor/)).toBeOnTheScreen();
});

it("does not open another editor's venue", async () => {
  await renderListings('/editor/venues/another-venue');

  expect(await screen.findByText('You can’t edit this')).toBeOnTheScreen();
});

it('continues to the first edition of a venue that has become a fair', async () => {
  await renderListings(EDIT_URL, {
    api: { [`PATCH /venues/${VENUE_ID}`]: buildEditorVenue({ kind: 'fair' }) },
  });
  await fireEvent.press(await screen.findByRole('radio', { name: 'Art fair' }));

  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'New edition' })).toBeOnTheScreen();
});
