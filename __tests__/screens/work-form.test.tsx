import { screen, waitFor } from '@testing-library/react-native';

import {
  buildEditorExhibition,
  buildEditorWall,
  buildEditorWork,
  renderAsEditor,
} from '../support/editor-exhibition';
import { createProblem } from '../support/fake-api';
import { EXHIBITION_ID } from '../support/fixtures';
import { enterText, pressButton } from '../support/interactions';
import {
  NEW_URL,
  openNewWork,
  openSavedWork,
  PATCH_ROUTE,
  POST_ROUTE,
  saveAndGetBodies,
  work,
} from '../support/work-form';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

it('reads a decimal comma and leaves the position to the server', async () => {
  const app = await openNewWork('104', '54,5');

  const [body] = await saveAndGetBodies(app, POST_ROUTE);

  expect(body).toMatchObject({ heightCm: 104, widthCm: 54.5, year: null });
  expect(body).not.toHaveProperty('xCm');
});

it('asks what "1,200" means', async () => {
  await openNewWork('100', '1,200');

  await pressButton('Save work');

  expect(await screen.findByHintText(/thousands or decimals/)).toHaveAccessibleName('Width (cm)');
});

it('creates the first wall once, however often the work is retried', async () => {
  const wallRoute = `POST /exhibitions/${EXHIBITION_ID}/walls`;
  const app = await renderAsEditor(NEW_URL, {
    api: { [wallRoute]: buildEditorWall([]), [POST_ROUTE]: createProblem(500, 'internal_error') },
  });
  await enterText('Title', 'Long Division');
  await pressButton('Save work');
  await screen.findByText(/Something went wrong on our side/);
  app.api.handlers[POST_ROUTE] = work;

  const [firstBody, secondBody] = await saveAndGetBodies(app, POST_ROUTE);

  const [firstWall, secondWall] = app.getBodies(wallRoute);
  expect(secondBody).toEqual(firstBody);
  expect(secondWall).toEqual(firstWall);
  expect([firstBody, firstWall]).toMatchObject([
    { id: expect.any(String) },
    { id: expect.any(String) },
  ]);
});

it('starts a new wall for a work that does not fit beside the others', async () => {
  const wallRoute = `POST /exhibitions/${EXHIBITION_ID}/walls`;
  const app = await openNewWork('100', '500');
  app.api.handlers[wallRoute] = buildEditorWall([], 1);
  app.api.handlers['POST /walls/wall-2/works'] = work;

  const bodies = await saveAndGetBodies(app, 'POST /walls/wall-2/works');

  expect(bodies).toMatchObject([{ title: 'Long Division' }]);
});

it('keeps a work that does not fit on the wall that the editor chose', async () => {
  const app = await openNewWork('100', '500');
  await pressButton('Wall: Where there is space');
  await pressButton(/^Wall 1/);

  expect(await saveAndGetBodies(app, POST_ROUTE)).toHaveLength(1);
});

it('starts the next work empty but for the artist and medium that all works share', async () => {
  await openNewWork('100', '200');

  await pressButton('Save, add next');

  await waitFor(() => expect(screen.getByLabelText('Title')).toHaveDisplayValue(''));
  expect(screen.getByLabelText('Artist')).toHaveDisplayValue('Aino Virta');
});

it('continues to the next work that lacks an image', async () => {
  const completeWork = buildEditorWork({ id: 'work-2', title: 'Complete' });
  const incompleteWork = buildEditorWork({ id: 'work-3', title: 'Blank', missingImage: true });
  await renderAsEditor('/editor/works/work-1', {
    exhibition: buildEditorExhibition({
      walls: [buildEditorWall([work, completeWork, incompleteWork])],
    }),
    api: { [PATCH_ROUTE]: work },
  });
  await enterText('Title', 'Renamed');

  await pressButton('Save, fill in next');

  await waitFor(() => expect(screen.getByLabelText('Title')).toHaveDisplayValue('Blank'));
});

it('names the limit on works', async () => {
  const app = await openNewWork('100', '200');
  app.api.handlers[POST_ROUTE] = createProblem(422, 'too_many_works');

  await pressButton('Save work');

  expect(await screen.findByText('An exhibition can have up to 1000 works.')).toBeOnTheScreen();
});

it('deletes a work only after a confirmation', async () => {
  const app = await openSavedWork();
  await pressButton('Delete work');
  expect(app.getBodies('DELETE /works/work-1')).toEqual([]);

  await pressButton('Delete');

  await waitFor(() => expect(app.getBodies('DELETE /works/work-1')).toHaveLength(1));
});

it('closes when the work to delete is gone already', async () => {
  const app = await openSavedWork();
  app.api.handlers['DELETE /works/work-1'] = createProblem(404, 'not_found');

  await pressButton('Delete work');
  await pressButton('Delete');

  await waitFor(() => expect(app.getPathname()).toBe('/'));
});
