import { screen } from '@testing-library/react-native';

import { renderAsEditor } from '../support/editor-exhibition';
import { createProblem } from '../support/fake-api';
import { enterText, pressButton } from '../support/interactions';
import { buildEditorVenue, buildListing, renderListings } from '../support/render-listings';
import { createSignedInStorages } from '../support/session';

const fair = {
  ...buildEditorVenue(),
  id: 'fair-1',
  venueId: 'hall-1',
  venueName: 'Fair Hall',
  name: 'Art Week',
  startDate: '2027-03-01',
  endDate: '2027-03-05',
};

it('lists exhibitions by phase, drafts first, with their flagged works', async () => {
  const exhibitions = [
    buildListing({ id: '1', phase: 'archived' }),
    buildListing({ id: '2', phase: 'draft', workCount: 5, missingDimensionsCount: 2 }),
  ];
  await renderListings('/editor', {
    api: { 'GET /editor/listings': { venues: [buildEditorVenue()], exhibitions } },
  });

  expect(await screen.findByText('2 without size')).toBeOnTheScreen();
  const [firstHeading] = screen.getAllByRole('heading', { name: /Drafts|Archived/ });
  expect(firstHeading).toHaveTextContent('Drafts');
});

it('opens a new exhibition at the only venue without asking', async () => {
  await renderListings('/editor');

  await pressButton('New exhibition');

  expect(await screen.findByLabelText('Title')).toBeOnTheScreen();
});

it('asks an editor of two venues where a new exhibition is', async () => {
  const venues = [buildEditorVenue(), buildEditorVenue({ id: 'venue-2', name: 'Annex' })];
  await renderListings('/editor', { api: { 'GET /editor/listings': { venues, exhibitions: [] } } });

  await pressButton('New exhibition');

  expect(screen.getByText('At which venue?')).toBeOnTheScreen();
});

it('offers a member no listings', async () => {
  await renderListings('/editor', { adapters: createSignedInStorages() });

  expect(await screen.findByText('You can’t edit this')).toBeOnTheScreen();
});

it("adds a booth in the gallery's name from a fair and a booth number", async () => {
  const app = await renderListings('/editor/booths/new', {
    api: { 'GET /fairs': { fairs: [fair] }, 'POST /venues': buildEditorVenue() },
  });

  await pressButton('Fair: Choose');
  await pressButton(/Art Week/);
  await enterText('Hall and booth', 'Hall 2, A4');
  await pressButton('Add booth');

  await screen.findByText(/Booth added/);
  expect(app.getBodies('POST /venues')).toMatchObject([
    { parentFairId: fair.id, name: 'Galleria Kajo', kind: 'gallery', address: 'Hall 2, A4' },
  ]);
});

it('explains why no booth can be added when no fair is listed', async () => {
  await renderListings('/editor/booths/new', { api: { 'GET /fairs': { fairs: [] } } });

  expect(await screen.findByText(/No fair is on or coming up/)).toBeOnTheScreen();
});

it("says why an edition with other galleries' booths cannot be deleted", async () => {
  await renderListings(`/editor/fairs/${fair.id}`, {
    api: {
      'GET /editor/listings': {
        venues: [buildEditorVenue({ kind: 'fair', fairs: [fair] })],
        exhibitions: [],
      },
      [`DELETE /fairs/${fair.id}`]: createProblem(409, 'fair_in_use'),
    },
  });

  await pressButton('Delete edition');
  await pressButton('Delete');

  expect(await screen.findByText(/Other galleries have booths/)).toBeOnTheScreen();
});

it('sets the last day of a new edition to its first day', async () => {
  await renderAsEditor('/editor/fairs/new?venueId=hall-1');

  await pressButton(/^First day/);
  await pressButton('Pick date');

  expect(screen.getByRole('button', { name: 'Last day: 1 Mar 2099' })).toBeOnTheScreen();
});
