import { screen } from '@testing-library/react-native';

import { REQUEST_TIMEOUT_MS } from '@/libs/api/api-client';

import { buildLocalImage, UPLOADED_IMAGE_URL } from '../support/editor-exhibition';
import { advanceTime, enterText, pressButton } from '../support/interactions';
import {
  openNewWork,
  openSavedWork,
  PATCH_ROUTE,
  POST_ROUTE,
  saveAndGetBodies,
} from '../support/work-form';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));

const MISMATCH_TITLE = 'The photo’s shape doesn’t match the size';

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

  expect(await saveAndGetBodies(app, POST_ROUTE)).toMatchObject([{ imageUrl: UPLOADED_IMAGE_URL }]);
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

it('asks for a new sign-in when an upload gets a 401', async () => {
  const { editor } = await openNewWork('100', '200');
  editor.uploadFile.mockResolvedValueOnce({ status: 401, body: '{"code":"unauthenticated"}' });

  await pressButton('Choose a photo');

  expect(await screen.findByText('Sign in to edit')).toBeOnTheScreen();
});
