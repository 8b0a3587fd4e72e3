import { screen, waitFor } from '@testing-library/react-native';

import {
  buildEditorExhibition,
  buildEditorWall,
  buildEditorWork,
  renderAsEditor,
} from '../support/editor-exhibition';
import { EXHIBITION_ID } from '../support/fixtures';
import { enterText, pressButton } from '../support/interactions';

const EDIT_URL = `/editor/exhibitions/${EXHIBITION_ID}`;
const walls = [buildEditorWall([buildEditorWork()]), buildEditorWall([], 1)];
const exhibition = buildEditorExhibition({ walls });

it('flags a work without dimensions', async () => {
  const work = buildEditorWork({ widthCm: null, missingDimensions: true });
  await renderAsEditor(EDIT_URL, {
    exhibition: buildEditorExhibition({ walls: [buildEditorWall([work])] }),
  });

  expect(await screen.findByText('No size yet, so it is not on the wall')).toBeOnTheScreen();
});

it('resizes and reorders a wall', async () => {
  const app = await renderAsEditor(EDIT_URL, { exhibition, api: { 'PATCH /walls/wall-1': {} } });
  await pressButton('Edit wall');
  await enterText('Width (cm)', '480,5');
  await enterText('Position among the walls (1 to 2)', '2');

  await pressButton('Save wall');

  await waitFor(() => expect(screen.queryByText('Save wall')).toBeNull());
  expect(app.getBodies('PATCH /walls/wall-1')).toEqual([
    { widthCm: 480.5, heightCm: 300, order: 1 },
  ]);
});

it('asks before it closes a changed wall, and keeps what was typed', async () => {
  await renderAsEditor(EDIT_URL, { exhibition });
  await pressButton('Edit wall');
  await enterText('Width (cm)', '480');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(await screen.findByLabelText('Width (cm)')).toHaveDisplayValue('480');
});

it('says that deleting a wall deletes its works', async () => {
  await renderAsEditor(EDIT_URL, { exhibition });
  await pressButton('Edit wall');

  await pressButton('Delete wall');

  expect(await screen.findByText(/The 1 work on it will be deleted too/)).toBeOnTheScreen();
});

it('lists 10 of 1,000 works and finds any other by its title', async () => {
  const works = Array.from({ length: 1000 }, (_, index) =>
    buildEditorWork({ id: `work-${index}`, title: `Étude ${index}`, xCm: index * 110 }),
  );
  const app = await renderAsEditor(EDIT_URL, {
    exhibition: buildEditorExhibition({ walls: [buildEditorWall(works)] }),
  });
  expect(await screen.findAllByText(/^Étude \d+$/)).toHaveLength(10);

  await pressButton('Find a work');
  await enterText('Search', 'etude 987');
  await pressButton(/Étude 987/);

  await waitFor(() => expect(app.getPathname()).toBe('/editor/works/work-987'));
});
