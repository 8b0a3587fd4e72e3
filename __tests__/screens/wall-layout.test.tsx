import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import {
  buildEditorExhibition,
  buildEditorWall,
  buildEditorWork,
  renderAsEditor,
} from '../support/editor-exhibition';
import { createProblem } from '../support/fake-api';
import { EXHIBITION_ID } from '../support/fixtures';
import { advanceTime, pressButton } from '../support/interactions';

const PATCH_ROUTE = 'PATCH /works/work-1';
const works = [
  buildEditorWork({ xCm: 220 }),
  buildEditorWork({
    id: 'work-2',
    title: 'Plinth',
    displayType: 'floor',
    xCm: 325,
    yCm: 0,
    heightCm: 120,
  }),
];

function openLayout() {
  return renderAsEditor(`/editor/exhibitions/${EXHIBITION_ID}/wall-layout?wallId=wall-1`, {
    exhibition: buildEditorExhibition({ walls: [buildEditorWall(works), buildEditorWall([], 1)] }),
    api: { [PATCH_ROUTE]: {}, 'POST /walls/wall-1/layout': {} },
  });
}

it('saves only the works that were moved', async () => {
  const app = await openLayout();
  await pressButton('Move left');
  await pressButton('Move up');

  await pressButton('Save');

  await waitFor(() => expect(app.getPathname()).toBe('/'));
  expect(app.getBodies(PATCH_ROUTE)).toEqual([{ xCm: 210, yCm: 110 }]);
  expect(app.getBodies('PATCH /works/work-2')).toEqual([]);
});

it('moves a dragged work and stops it at the edge of the wall', async () => {
  await openLayout();
  const stage = await screen.findByTestId('layout-stage', { includeHiddenElements: true });
  // At this width the wall is drawn at 1 point per centimetre, with its left end at x = 58.
  const { height } = Object.assign({}, ...stage.props.style);
  await act(async () => stage.props.onLayout({ nativeEvent: { layout: { width: 670, height } } }));
  await advanceTime(100);
  const start = { x: 58 + 270, y: height - 24 - 150 };

  await act(async () =>
    fireGestureHandler(getByGestureTestId('layout-pan'), [
      { ...start, translationX: 0 },
      { ...start, translationX: -10 },
      { ...start, translationX: -400, translationY: -30 },
    ]),
  );

  expect(await screen.findByText('0 cm from the left, centre at 180 cm')).toBeOnTheScreen();
});

it('flags an overlap as soon as a move causes it', async () => {
  await openLayout();

  await pressButton('Move right');

  expect(screen.getByText('Overlaps another work')).toBeOnTheScreen();
});

it('moves by 1 cm when that step is chosen', async () => {
  await openLayout();
  await fireEvent.press(await screen.findByRole('radio', { name: '1 cm' }));

  await pressButton('Move right');

  expect(screen.getByText('221 cm from the left, centre at 150 cm')).toBeOnTheScreen();
});

it('does not lift a floor work', async () => {
  await openLayout();

  await pressButton('Next work');

  expect(screen.getByRole('button', { name: 'Move up' })).toBeDisabled();
});

it('keeps the positions after a failed save', async () => {
  const app = await openLayout();
  app.api.handlers[PATCH_ROUTE] = createProblem(500, 'internal_error');
  await pressButton('Move left');

  await pressButton('Save');

  expect(await screen.findByText(/Something went wrong on our side/)).toBeOnTheScreen();
  expect(screen.getByText('210 cm from the left, centre at 150 cm')).toBeOnTheScreen();
});

it('keeps a move that is made during a save, and stays open for it', async () => {
  const app = await openLayout();
  const response = Promise.withResolvers<object>();
  app.api.handlers[PATCH_ROUTE] = () => response.promise;
  await pressButton('Move left');
  await pressButton('Save');
  await waitFor(() => expect(app.getBodies(PATCH_ROUTE)).toHaveLength(1));

  await pressButton('Move left');
  response.resolve({});

  expect(await screen.findByRole('button', { name: 'Save', busy: false })).toBeEnabled();
  expect(screen.getByText('200 cm from the left, centre at 150 cm')).toBeOnTheScreen();
});

it('moves a work to another wall', async () => {
  const app = await openLayout();

  await pressButton('Move to wall');
  await pressButton(/Wall 2/);

  await screen.findByText(/moved to Wall 2/);
  expect(app.getBodies(PATCH_ROUTE)).toEqual([{ wallId: 'wall-2' }]);
});

it('replaces unsaved positions with the even layout after a confirmation', async () => {
  const app = await openLayout();
  await pressButton('Move left');

  await pressButton('Hang evenly');
  await pressButton('Hang evenly');

  expect(await screen.findByRole('button', { name: 'Done' })).toBeOnTheScreen();
  expect(app.getBodies('POST /walls/wall-1/layout')).toHaveLength(1);
});

it('saves the unsaved positions before it moves a work to another wall', async () => {
  const app = await openLayout();
  await pressButton('Move left');

  await pressButton('Move to wall');
  await pressButton(/Wall 2/);

  await screen.findByText(/moved to Wall 2/);
  expect(app.getBodies(PATCH_ROUTE)).toEqual([{ xCm: 210, yCm: 100 }, { wallId: 'wall-2' }]);
});
