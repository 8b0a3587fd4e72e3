import { act, screen, waitFor } from '@testing-library/react-native';

import {
  buildEditorExhibition,
  buildEditorWall,
  buildEditorWork,
  PICKED_DATE,
  renderAsEditor,
} from '../support/editor-exhibition';
import { createProblem, neverRespond } from '../support/fake-api';
import { buildVenue, EXHIBITION_ID, VENUE_ID } from '../support/fixtures';
import { enterText, pressButton } from '../support/interactions';
import { buildEditorVenue } from '../support/render-listings';

// The first id of each test is the fixture's, and later ones differ from it.
const mockRandomUuid = jest.fn();
jest.mock('expo-crypto', () => ({ randomUUID: () => mockRandomUuid() }));
beforeEach(() => {
  mockRandomUuid.mockReset().mockReturnValueOnce(EXHIBITION_ID).mockReturnValue('later-id');
});

const NEW_URL = `/editor/exhibitions/new?venueId=${VENUE_ID}`;
const EDIT_URL = `/editor/exhibitions/${EXHIBITION_ID}`;
const PATCH_ROUTE = `PATCH /exhibitions/${EXHIBITION_ID}`;
const published = buildEditorExhibition({ status: 'published', phase: 'current' });

async function fillRequiredFields() {
  await enterText('Title', ' Counterweight ');
  await pressButton(/^Closes/);
  await pressButton('Pick date');
}

describe('a new exhibition', () => {
  it('shows errors by the fields that are missing and sends nothing', async () => {
    const app = await renderAsEditor(NEW_URL);

    await pressButton('Publish');

    expect(await screen.findByText('Give the exhibition a title.')).toBeOnTheScreen();
    expect(screen.getByText('Choose a date.')).toBeOnTheScreen();
    expect(app.getBodies('POST /exhibitions')).toEqual([]);
  });

  it('is created and published by one request', async () => {
    const app = await renderAsEditor(NEW_URL, { api: { 'POST /exhibitions': published } });
    await fillRequiredFields();

    await pressButton('Publish');

    expect(await screen.findByText(/^Published\./)).toBeOnTheScreen();
    expect(app.getBodies('POST /exhibitions')).toMatchObject([
      { title: 'Counterweight', endDate: PICKED_DATE, fairId: null, status: 'published' },
    ]);
  });

  it('keeps its fields after a failed save and retries with the same id', async () => {
    const api = { 'POST /exhibitions': createProblem(500, 'internal_error') };
    const app = await renderAsEditor(NEW_URL, { api });
    await fillRequiredFields();
    await pressButton('Publish');
    await screen.findByText(/Something went wrong on our side/);

    await pressButton('Publish');

    const body = { id: EXHIBITION_ID, title: 'Counterweight' };
    await waitFor(() => expect(app.getBodies('POST /exhibitions')).toMatchObject([body, body]));
  });

  it('is not sent again while a save is pending', async () => {
    const app = await renderAsEditor(NEW_URL, { api: { 'POST /exhibitions': neverRespond } });
    await fillRequiredFields();

    await pressButton('Add work');
    await pressButton('Add wall');

    await waitFor(() => expect(app.getBodies('POST /exhibitions')).toHaveLength(1));
  });

  it('is saved as a draft before its first work is added', async () => {
    const api = { 'POST /exhibitions': buildEditorExhibition() };
    const app = await renderAsEditor(NEW_URL, { api });
    await fillRequiredFields();

    await pressButton('Add work');

    expect(await screen.findByRole('heading', { name: 'New work' })).toBeOnTheScreen();
    expect(app.getBodies('POST /exhibitions')[0]).not.toHaveProperty('status');
  });

  it('takes the fair and the dates of a booth', async () => {
    const dates = { startDate: '2099-02-26', endDate: PICKED_DATE };
    const parentFair = {
      ...buildVenue(),
      ...dates,
      id: 'fair-1',
      venueId: 'hall',
      venueName: 'Hall',
    };
    const listings = { venues: [buildEditorVenue({ parentFair })], exhibitions: [] };
    const api = { 'GET /editor/listings': listings, 'POST /exhibitions': published };
    const app = await renderAsEditor(NEW_URL, { api });
    await enterText('Title', 'Booth A4');

    await pressButton('Publish');

    await screen.findByText(/^Published\./);
    expect(app.getBodies('POST /exhibitions')).toMatchObject([{ ...dates, fairId: 'fair-1' }]);
  });

  it('cannot be started at a venue that the user does not edit', async () => {
    await renderAsEditor('/editor/exhibitions/new?venueId=another-venue');

    expect(await screen.findByText('You can’t edit this')).toBeOnTheScreen();
  });
});

describe('a saved exhibition', () => {
  it('says on which day a future exhibition appears on the map', async () => {
    const dates = { startDate: '2099-02-06', endDate: PICKED_DATE };
    await renderAsEditor(EDIT_URL, {
      exhibition: buildEditorExhibition(dates),
      api: { [PATCH_ROUTE]: { ...published, ...dates, phase: 'upcoming' } },
    });

    await pressButton('Publish');

    expect(
      await screen.findByText('Published. It appears on the map on 6 Feb 2099.'),
    ).toBeOnTheScreen();
  });

  it('refuses a closing date before the opening date', async () => {
    await renderAsEditor(EDIT_URL);
    await pressButton(/^Opens/);
    await pressButton('Pick date');

    await pressButton('Publish');

    expect(await screen.findByText('It can’t close before it opens.')).toBeOnTheScreen();
  });

  it('keeps a pasted text of 5,001 characters and names the limit', async () => {
    await renderAsEditor(EDIT_URL);
    await enterText('Exhibition text (optional)', 'a'.repeat(5001));

    await pressButton('Publish');

    expect(await screen.findByText('Use at most 5000 characters.')).toBeOnTheScreen();
    expect(screen.getByText('5001 / 5000')).toBeOnTheScreen();
  });

  it('shows a server error by the field that it names', async () => {
    const errors = [{ parameter: 'title', message: 'title contains a NUL character' }];
    const api = { [PATCH_ROUTE]: createProblem(400, 'invalid_request', { errors }) };
    await renderAsEditor(EDIT_URL, { api });

    await pressButton('Publish');

    expect(await screen.findByHintText(/can’t be saved as it is/)).toHaveAccessibleName('Title');
  });

  it('keeps text that is typed while a save is pending', async () => {
    const response = Promise.withResolvers<object>();
    const { api } = await renderAsEditor(EDIT_URL, {
      api: { [PATCH_ROUTE]: () => response.promise },
    });
    await pressButton('Publish');
    await enterText('Exhibition text (optional)', 'Typed on a slow network');

    api.handlers[`GET ${EDIT_URL}`] = published;
    response.resolve(published);

    await screen.findByText(/^Published\./);
    expect(screen.getByLabelText('Exhibition text (optional)')).toHaveDisplayValue(
      'Typed on a slow network',
    );
    expect(screen.getByRole('button', { name: 'Save changes' })).toBeOnTheScreen();
  });

  it('asks before leaving with unsaved changes', async () => {
    const app = await renderAsEditor(EDIT_URL);
    await enterText('Title', 'Renamed');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(app.getPathname()).toBe(EDIT_URL);
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Renamed');
  });

  it('still guards a changed field after a refetch has changed another', async () => {
    const app = await renderAsEditor(EDIT_URL);
    await enterText('Title', 'Renamed');
    app.api.handlers[`GET ${EDIT_URL}`] = buildEditorExhibition({ text: 'From a colleague' });
    await act(() => app.queryClient.invalidateQueries());
    await screen.findByDisplayValue('From a colleague');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('leaves when the changes are discarded', async () => {
    const app = await renderAsEditor(EDIT_URL);
    await enterText('Title', 'Renamed');

    await pressButton('Back');
    await pressButton('Discard changes');

    await waitFor(() => expect(app.getPathname()).toBe('/'));
  });

  it('asks before a preview makes changes to a published exhibition public', async () => {
    const app = await renderAsEditor(EDIT_URL, { exhibition: published });
    await enterText('Title', 'Renamed');

    await pressButton('Preview');

    expect(await screen.findByText('Save before the preview?')).toBeOnTheScreen();
    expect(app.getBodies(PATCH_ROUTE)).toEqual([]);
  });

  it('unpublishes after a confirmation', async () => {
    const api = { [PATCH_ROUTE]: buildEditorExhibition() };
    const app = await renderAsEditor(EDIT_URL, { exhibition: published, api });

    await pressButton('Unpublish');
    await pressButton('Unpublish');

    await waitFor(() => expect(app.getBodies(PATCH_ROUTE)).toMatchObject([{ status: 'draft' }]));
  });

  it('says what goes with it before it is deleted', async () => {
    const route = `DELETE /exhibitions/${EXHIBITION_ID}`;
    const app = await renderAsEditor(EDIT_URL, {
      exhibition: buildEditorExhibition({ walls: [buildEditorWall([buildEditorWork()])] }),
      api: { [route]: new Response(null, { status: 204 }) },
    });

    await pressButton('Delete exhibition');
    expect(await screen.findByText(/Its 1 wall and 1 work go with it/)).toBeOnTheScreen();
    await pressButton('Delete');

    await waitFor(() => expect(app.getPathname()).toBe('/'));
    expect(app.getBodies(route)).toHaveLength(1);
  });
});
