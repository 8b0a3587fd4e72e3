import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { EditorAdapters, UploadRequest } from '@/libs/adapters/editor';
import type { Schemas } from '@/libs/api/types';

import { createProblem } from '../support/fake-api';
import { buildExhibition, EXHIBITION_ID } from '../support/fixtures';
import { enterText, pressButton } from '../support/interactions';
import { renderListings } from '../support/render-listings';

const IMPORT_ROUTE = `POST /exhibitions/${EXHIBITION_ID}/checklist`;
const exhibition = { ...buildExhibition(), phase: 'current' };
const work = {
  artist: 'Aino Virta',
  title: 'Harbour',
  year: 1998,
  medium: 'Oil',
  heightCm: 50,
  widthCm: 70,
};

function buildPreview(isUnitKnown: boolean): Schemas['ChecklistPreview'] {
  const row = isUnitKnown
    ? { work, dimensionsIssue: null }
    : {
        work: { ...work, heightCm: null, widthCm: null },
        dimensionsIssue: 'unit_missing' as const,
      };
  return {
    columns: [{ field: 'title', header: 'Title' }],
    ignoredHeaders: [],
    skippedRows: [],
    rows: [{ rowNumber: 2, dimensionsText: '50 x 70', ...row }],
  };
}

async function chooseFile(
  respond: (url: string) => [status: number, body: object],
  byteCount = 100,
) {
  const uploadFile = jest.fn(async ({ url }: UploadRequest) => {
    const [status, body] = respond(url);
    return { status, body: JSON.stringify(body) };
  });
  const file = { uri: 'file:///list.csv', mimeType: 'text/csv', name: 'list.csv', byteCount };
  const editor: Partial<EditorAdapters> = { uploadFile, pickDocument: async () => file };
  const app = await renderListings(`/editor/exhibitions/${EXHIBITION_ID}/import`, {
    api: { [`GET /editor/exhibitions/${EXHIBITION_ID}`]: exhibition, [IMPORT_ROUTE]: exhibition },
    adapters: { editor: editor as EditorAdapters },
  });
  await pressButton('Choose a file');
  return { ...app, uploadFile };
}

it('imports the previewed works on walls of the entered size', async () => {
  const app = await chooseFile(() => [200, buildPreview(true)]);
  await screen.findByText('50 × 70 cm');

  await enterText('Wall width (cm)', '750,5');
  await pressButton('Import 1 work');

  await screen.findByText('1 work imported.');
  expect(app.getBodies(IMPORT_ROUTE)).toMatchObject([
    { wallWidthCm: 750.5, wallHeightCm: 300, works: [work] },
  ]);
});

it('keeps the entered wall size when another file is chosen', async () => {
  const { uploadFile } = await chooseFile(() => [200, buildPreview(true)]);
  await enterText('Wall width (cm)', '750');
  const secondUpload = Promise.withResolvers<{ status: number; body: string }>();
  uploadFile.mockReturnValueOnce(secondUpload.promise);

  await pressButton('Choose another file');
  await waitFor(() => expect(screen.queryByLabelText('Wall width (cm)')).toBeNull());
  secondUpload.resolve({ status: 200, body: JSON.stringify(buildPreview(true)) });

  expect(await screen.findByLabelText('Wall width (cm)')).toHaveDisplayValue('750');
});

it('asks for a missing unit and reads the file again with it', async () => {
  await chooseFile((url) => [200, buildPreview(url.endsWith('?unit=cm'))]);
  await screen.findByText('“50 x 70” has no unit');

  await fireEvent.press(screen.getByRole('radio', { name: 'cm' }));

  expect(await screen.findByText('50 × 70 cm')).toBeOnTheScreen();
});

it('names the row that the server could not read', async () => {
  await chooseFile(() => [
    422,
    { code: 'checklist_row_too_wide', errors: [{ parameter: 'rows.17' }] },
  ]);

  expect(await screen.findByText(/Row 17 has more cells/)).toBeOnTheScreen();
});

it('refuses a file above the limit without uploading it', async () => {
  const { uploadFile } = await chooseFile(() => [200, buildPreview(true)], 3_000_000);

  expect(await screen.findByText(/larger than 2 MB/)).toBeOnTheScreen();
  expect(uploadFile).not.toHaveBeenCalled();
});

it('asks for wider walls when the works need too many, and keeps the preview', async () => {
  const { api } = await chooseFile(() => [200, buildPreview(true)]);
  api.handlers[IMPORT_ROUTE] = createProblem(422, 'too_many_walls');

  await pressButton('Import 1 work');

  expect(await screen.findByText(/more than 100 walls/)).toBeOnTheScreen();
  expect(screen.getByText('Harbour')).toBeOnTheScreen();
});
