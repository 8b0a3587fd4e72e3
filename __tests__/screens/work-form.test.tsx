import { screen, waitFor } from '@testing-library/react-native';

import { REQUEST_TIMEOUT_MS } from '@/libs/api/api-client';

import {
  buildEditorExhibition,
  buildEditorWall,
  buildEditorWork,
  buildLocalImage,
  renderAsEditor,
  UPLOADED_IMAGE_URL,
} from '../support/editor-exhibition';
import { createProblem } from '../support/fake-api';
import { EXHIBITION_ID } from '../support/fixtures';
import { advanceTime, enterText, pressButton } from '../support/interactions';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const NEW_URL = `/editor/works/new?exhibitionId=${EXHIBITION_ID}`;
const POST_ROUTE = 'POST /walls/wall-1/works';
const PATCH_ROUTE = 'PATCH /works/work-1';
const MISMATCH_TITLE = 'The photo’s shape doesn’t match the size';
const work = buildEditorWork();
const exhibition = buildEditorExhibition({ walls: [buildEditorWall([work])] });

async function openNewWork(heightCm: string, widthCm: string) {
  const app = await renderAsEditor(NEW_URL, { exhibition, api: { [POST_ROUTE]: work } });
  await enterText('Title', 'Long Division');
  await enterText('Height (cm)', heightCm);
  await enterText('Width (cm)', widthCm);
  return app;
}

function openSavedWork() {
  return renderAsEditor('/editor/works/work-1', { exhibition, api: { [PATCH_ROUTE]: work } });
}

async function saveAndGetBodies(app: Awaited<ReturnType<typeof renderAsEditor>>, route: string) {
  await pressButton('Save work');
  await waitFor(() => expect(app.getPathname()).toBe('/'));
  return app.getBodies(route);
}

describe('fields', () => {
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
});

describe('image', () => {
  it('keeps a 2,000 × 1,000 image of a 200 × 100 cm work at 2:1 on iOS', async () => {
    const { editor } = await openNewWork('100', '200');

    await pressButton('Choose a photo');

    await screen.findByText('Uploaded');
    expect(editor.pickImage).toHaveBeenCalledWith(null);
    expect(editor.uploadFile).toHaveBeenCalledWith(
      expect.objectContaining({ file: buildLocalImage(2000, 1000) }),
    );
  });

  it('lets the picker crop a square work', async () => {
    const { editor } = await openNewWork('80', '80');

    await pressButton('Choose a photo');

    expect(editor.pickImage).toHaveBeenCalledWith(1);
  });

  it('crops another ratio in the crop frame', async () => {
    const { editor } = await openNewWork('100', '150');

    await pressButton('Choose a photo');
    await pressButton('Move left');
    await pressButton('Use this crop');

    await screen.findByText('Uploaded');
    expect(editor.exportImage).toHaveBeenCalledWith(buildLocalImage(2000, 1000), {
      originX: 220,
      originY: 0,
      width: 1500,
      height: 1000,
    });
  });

  it('warns when the size stops matching the saved image', async () => {
    await openSavedWork();

    await enterText('Width (cm)', '140');

    expect(await screen.findByText(MISMATCH_TITLE)).toBeOnTheScreen();
  });

  it('crops the saved image to a corrected size without the picker', async () => {
    const app = await openSavedWork();
    await enterText('Width (cm)', '125');

    await pressButton('Crop to the work');
    await pressButton('Use this crop');

    await screen.findByText('Uploaded');
    expect(app.editor.downloadImage).toHaveBeenCalledWith(
      expect.objectContaining({ url: 'http://localhost/media/square.jpg' }),
    );
    expect(app.editor.uploadFile).toHaveBeenCalledWith(
      expect.objectContaining({ file: buildLocalImage(1000, 800) }),
    );
    expect(await saveAndGetBodies(app, PATCH_ROUTE)).toMatchObject([
      { imageUrl: UPLOADED_IMAGE_URL },
    ]);
  });

  it('says when the download of the saved image stalls', async () => {
    const { editor } = await openSavedWork();
    editor.downloadImage.mockImplementationOnce(
      ({ signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    );

    await pressButton('Crop');
    await advanceTime(REQUEST_TIMEOUT_MS);

    expect(screen.getByText(/didn’t load for cropping/)).toBeOnTheScreen();
  });

  it('locks the image while the work is being saved', async () => {
    const { editor } = await openNewWork('100', '200');
    editor.uploadFile.mockReturnValueOnce(new Promise(() => {}));
    await pressButton('Choose a photo');
    await screen.findByText(/^Uploading/);

    await pressButton('Save work');

    expect(screen.getByRole('button', { name: 'Remove' })).toBeDisabled();
  });

  it('offers to swap a height and width that were typed in the wrong order', async () => {
    await openNewWork('', '');
    await pressButton('Choose a photo');
    await enterText('Height (cm)', '200');
    await enterText('Width (cm)', '100');

    await pressButton('Swap height and width');

    expect(screen.getByLabelText('Width (cm)')).toHaveDisplayValue('200');
    expect(screen.queryByText(MISMATCH_TITLE)).toBeNull();
  });

  it('retries a failed upload on save', async () => {
    const app = await openNewWork('100', '200');
    app.editor.uploadFile.mockRejectedValueOnce(new Error('connection reset'));
    await pressButton('Choose a photo');
    await screen.findByText('The photo didn’t upload');

    expect(await saveAndGetBodies(app, POST_ROUTE)).toMatchObject([
      { imageUrl: UPLOADED_IMAGE_URL },
    ]);
  });

  it('says when a photo cannot be opened', async () => {
    const { editor } = await openNewWork('100', '200');
    editor.pickImage.mockRejectedValueOnce(new Error('decoding failed'));

    await pressButton('Choose a photo');

    expect(await screen.findByText(/That photo can’t be opened/)).toBeOnTheScreen();
  });

  it('leaves an untouched image alone', async () => {
    const app = await openSavedWork();
    await enterText('Year', '2024');

    const [body] = await saveAndGetBodies(app, PATCH_ROUTE);

    expect(body).not.toHaveProperty('imageUrl');
  });

  it('removes a saved image', async () => {
    const app = await openSavedWork();

    await pressButton('Remove');

    expect(await saveAndGetBodies(app, PATCH_ROUTE)).toMatchObject([{ imageUrl: null }]);
  });
});
