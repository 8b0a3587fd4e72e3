import { waitFor } from '@testing-library/react-native';

import {
  buildEditorExhibition,
  buildEditorWall,
  buildEditorWork,
  renderAsEditor,
} from './editor-exhibition';
import { EXHIBITION_ID } from './fixtures';
import { enterText, pressButton } from './interactions';

export const NEW_URL = `/editor/works/new?exhibitionId=${EXHIBITION_ID}`;
export const POST_ROUTE = 'POST /walls/wall-1/works';
export const PATCH_ROUTE = 'PATCH /works/work-1';
export const work = buildEditorWork();
const exhibition = buildEditorExhibition({ walls: [buildEditorWall([work])] });

export async function openNewWork(heightCm: string, widthCm: string) {
  const app = await renderAsEditor(NEW_URL, { exhibition, api: { [POST_ROUTE]: work } });
  await enterText('Title', 'Long Division');
  await enterText('Height (cm)', heightCm);
  await enterText('Width (cm)', widthCm);
  return app;
}

export function openSavedWork() {
  return renderAsEditor('/editor/works/work-1', { exhibition, api: { [PATCH_ROUTE]: work } });
}

export async function saveAndGetBodies(
  app: Awaited<ReturnType<typeof renderAsEditor>>,
  route: string,
) {
  await pressButton('Save work');
  await waitFor(() => expect(app.getPathname()).toBe('/'));
  return app.getBodies(route);
}
