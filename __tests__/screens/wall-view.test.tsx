import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import type { Schemas } from '@/libs/api/types';

import { buildExhibition, EXHIBITION_ID } from '../support/fixtures';
import { advanceTime } from '../support/interactions';
import { renderApp } from '../support/render-app';
import { buildWallWithWorks, buildWallWork } from '../support/wall-fixtures';

const STAGE = { width: 390, height: 636 };
const FRAME_COUNT = 60;
const WORK_LABEL = /Aino Virta/;

function renderWalls(walls: Schemas['Wall'][]) {
  const api = { [`GET /exhibitions/${EXHIBITION_ID}`]: buildExhibition({ walls }) };
  return renderApp(`/exhibitions/${EXHIBITION_ID}/walls`, { api });
}

async function openWalls(walls: Schemas['Wall'][]) {
  const app = await renderWalls(walls);
  await fireEvent(await screen.findByTestId('wall-stage'), 'layout', {
    nativeEvent: { layout: STAGE },
  });
  await finishAnimations();
  return app;
}

async function finishAnimations() {
  await advanceTime(500);
}

async function zoomToMaximum() {
  for (let pressCount = 0; pressCount < 6; pressCount += 1) {
    await fireEvent.press(screen.getByRole('button', { name: 'Zoom in' }));
    await finishAnimations();
  }
}

function getWorkLabels(): string[] {
  return screen
    .getAllByRole('button', { name: WORK_LABEL })
    .map(({ props }) => props['aria-label']);
}

function getDrawnWorkWidth(): number {
  const { width, transform } = getAnimatedStyle(screen.getByLabelText(WORK_LABEL)) as {
    width: number;
    transform: { scaleX?: number }[];
  };
  return transform.reduce((drawnWidth, { scaleX = 1 }) => drawnWidth * scaleX, width);
}

function getImages() {
  return screen.getByTestId('wall-stage').queryAll(({ props }) => Array.isArray(props.source));
}

function getImageUris(): string[] {
  return getImages().map(({ props }) => props.source[0].uri);
}

function buildRow(workCount: number, prefix: string) {
  return Array.from({ length: workCount }, (_, index) =>
    buildWallWork({ title: `${prefix}${index}`, xCm: 80 + index * 160 }),
  );
}

it('says so when the exhibition has no walls', async () => {
  await renderWalls([]);
  expect(await screen.findByText('No walls yet')).toBeOnTheScreen();
});

it('reads the works in layout order with their sizes', async () => {
  const right = buildWallWork({ title: 'Right', xCm: 200, widthCm: 60 });
  await openWalls([buildWallWithWorks([right, buildWallWork({ title: 'Left' })])]);
  expect(getWorkLabels()).toEqual([
    'Left, Aino Virta, 2025, 100 × 100 cm',
    'Right, Aino Virta, 2025, 100 × 60 cm',
  ]);
});

it('mounts only the nearby works of 1,000', async () => {
  await openWalls(
    Array.from({ length: 100 }, (_, index) =>
      buildWallWithWorks(buildRow(10, `${index}-`), { widthCm: 1700 }),
    ),
  );
  expect(getWorkLabels().length).toBeLessThan(5);
});

it('lets a screen reader step to a work that is not mounted', async () => {
  await openWalls([
    buildWallWithWorks([buildWallWork(), buildWallWork({ title: 'Far', xCm: 880 })]),
  ]);
  await fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await finishAnimations();
  expect(getWorkLabels()).toEqual([expect.stringMatching(/^Far/)]);
});

it.each([
  ['TalkBack', 'accessibilityAction'],
  ['VoiceOver', 'accessibilityTap'],
])('opens a work that %s activates', async (_screenReader, eventName) => {
  await openWalls([buildWallWithWorks([buildWallWork()])]);
  await fireEvent(screen.getByRole('button', { name: WORK_LABEL }), eventName);
  expect(await screen.findByText(/Oil on canvas/)).toBeOnTheScreen();
});

it('loads a larger image after zooming in', async () => {
  await openWalls([buildWallWithWorks([buildWallWork()])]);
  expect(getImageUris()).toEqual([expect.stringContaining('width=640')]);
  await zoomToMaximum();
  expect(getImageUris()).toEqual([expect.stringContaining('width=2560')]);
});

it('lays out no SVG or image larger than the viewport for a 1,000 × 300 cm wall at 20 px/cm', async () => {
  await openWalls([
    buildWallWithWorks([buildWallWork({ xCm: 0, yCm: 0, widthCm: 1000, heightCm: 300 })]),
  ]);
  await zoomToMaximum();
  expect(getDrawnWorkWidth()).toBe(1000 * 20);

  const sizes = screen
    .getByTestId('wall-stage')
    .queryAll(() => true)
    .map(({ props }) => ({ ...props, ...StyleSheet.flatten(props.style) }));
  expect(sizes.filter(({ width, height }) => width > STAGE.width || height > STAGE.height)).toEqual(
    [],
  );
});

it('returns to the first view on Reset view', async () => {
  await openWalls([buildWallWithWorks([buildWallWork()])]);
  await zoomToMaximum();
  await fireEvent.press(screen.getByRole('button', { name: 'Reset view' }));
  await finishAnimations();
  expect(getDrawnWorkWidth()).toBe(100 * 2);
});

it.each([
  ['pan', 'wall-pan', (frame: number) => ({ translationX: -2 * frame })],
  [
    'pinch',
    'wall-pinch',
    (frame: number) => ({ scale: 1 + frame / 200, focalX: 195, focalY: 300 }),
  ],
])('renders a few times in a %s, not on every frame', async (_name, testId, getEvent) => {
  const app = await openWalls([buildWallWithWorks([buildWallWork()])]);
  const startStyle = getAnimatedStyle(screen.getByLabelText(WORK_LABEL));
  const startCommitCount = app.getCommitCount();
  const gesture = createGestureController(testId);

  await act(() => gesture.begin(getEvent(0)));
  await act(() => gesture.activate(getEvent(0)));
  for (let frame = 1; frame <= FRAME_COUNT; frame += 1) {
    await act(() => gesture.update(getEvent(frame)));
    await advanceTime(16);
  }

  expect(getAnimatedStyle(screen.getByLabelText(WORK_LABEL))).not.toEqual(startStyle);
  expect(app.getCommitCount() - startCommitCount).toBeLessThan(FRAME_COUNT / 6);
});

it('keeps the height label in view while the silhouette is partly out of it', async () => {
  await openWalls([buildWallWithWorks([buildWallWork({ widthCm: 400 })])]);
  const gesture = createGestureController('wall-pan');

  await act(() => gesture.begin({ translationX: 0 }));
  await act(() => gesture.activate({ translationX: 0 }));
  await act(() => gesture.update({ translationX: 0 }));
  await act(() => gesture.update({ translationX: -80 }));
  await finishAnimations();

  const label = screen.getByTestId('silhouette-label', { includeHiddenElements: true });
  expect(getAnimatedStyle(label).transform).toContainEqual({ translateX: -8 });
});

describe('an image that fails offline', () => {
  async function failImageOffline(work: Schemas['Work']) {
    const { stores } = await openWalls([buildWallWithWorks([work])]);
    await act(() => stores.connectivity.setState({ isOffline: true }));
    await fireEvent(getImages()[0], 'error', { nativeEvent: { error: 'No connection' } });
    return { reconnect: () => act(() => stores.connectivity.setState({ isOffline: false })) };
  }

  it('falls back to the stored width until the connection returns', async () => {
    const { reconnect } = await failImageOffline(buildWallWork({ widthCm: 200 }));
    expect(getImageUris()).toEqual([expect.stringContaining('width=640')]);

    await reconnect();

    expect(getImageUris()).toEqual([expect.stringContaining('width=1280')]);
  });

  it('is requested again on reconnection when it already has the stored width', async () => {
    const { reconnect } = await failImageOffline(buildWallWork());
    const [failedImage] = getImages();

    await reconnect();

    expect(failedImage).not.toBeOnTheScreen();
    expect(getImageUris()).toEqual([expect.stringContaining('width=640')]);
  });
});
