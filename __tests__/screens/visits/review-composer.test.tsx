import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Schemas } from '@/libs/api/types';

import { createProblem, type ApiHandlers } from '../../support/fake-api';
import { buildExhibition } from '../../support/fixtures';
import { pressButton } from '../../support/interactions';
import { EXHIBITION_PATH, failTemporarily, renderMemberApp } from '../../support/member-app';
import { buildReview, buildVisit, buildVisitPage } from '../../support/visit-fixtures';

const REVIEW_PATH = `${EXHIBITION_PATH}/review`;

async function openComposer(review: Schemas['Review'] | null = null, api: ApiHandlers = {}) {
  const app = await renderMemberApp(EXHIBITION_PATH, {
    api: {
      [`GET ${EXHIBITION_PATH}`]: buildExhibition({ visit: buildVisit(), review }),
      [`PUT ${REVIEW_PATH}`]: failTemporarily,
      [`DELETE ${REVIEW_PATH}`]: failTemporarily,
      ...api,
    },
  });
  await pressButton(review ? 'Edit review' : 'Rate');
  return app;
}

function getTextField() {
  return screen.getByLabelText('A few words (optional)');
}

async function fillReview(text: string) {
  await fireEvent.press(await screen.findByRole('radio', { name: 'Not for me' }));
  await fireEvent.changeText(getTextField(), text);
}

it('requires a thumb', async () => {
  const app = await openComposer();

  await pressButton('Save review');

  expect(await screen.findByText('Choose thumbs up or thumbs down first.')).toBeOnTheScreen();
  expect(app.stores.writeQueue.getState().writes).toEqual([]);
});

it('sends the trimmed review and shows it on the exhibition', async () => {
  const app = await openComposer();
  await fillReview('  Too dark. ');

  await pressButton('Save review');

  expect(await screen.findByText('Too dark.')).toBeOnTheScreen();
  expect(app.getBodies(`PUT ${REVIEW_PATH}`)[0]).toEqual({
    thumb: 'down',
    text: 'Too dark.',
  });
});

it('accepts an emoji as the 500th character and blocks the next', async () => {
  await openComposer();
  const text = `${'a'.repeat(499)}🎨`;

  await fillReview(`${text}b`);

  expect(getTextField()).toHaveDisplayValue(text);
  expect(screen.getByText('500 / 500')).toBeOnTheScreen();
});

it('deletes the review after a confirmation', async () => {
  const app = await openComposer(buildReview());

  await pressButton('Delete review');
  await pressButton('Delete');

  expect(await screen.findByRole('button', { name: 'Rate' })).toBeOnTheScreen();
  await waitFor(() => expect(app.getBodies(`DELETE ${REVIEW_PATH}`)).not.toHaveLength(0));
});

it('asks before Back discards what was typed', async () => {
  await openComposer();
  await fillReview('Too dark.');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(getTextField()).toHaveDisplayValue('Too dark.');
});

it('reopens a refused review with its text', async () => {
  await openComposer(null, { [`PUT ${REVIEW_PATH}`]: createProblem(400, 'invalid_request') });
  await fillReview('Too dark.');
  await pressButton('Save review');

  await screen.findByText('Your review of “Counterweight” wasn’t saved');
  await pressButton('Edit review');

  expect(getTextField()).toHaveDisplayValue('Too dark.');
});

it('queues the review for its author when the session expires while typing', async () => {
  const app = await openComposer();
  await fillReview('Too dark.');
  await act(() => app.stores.session.getState().endSession());

  await pressButton('Save review');

  await waitFor(() =>
    expect(app.stores.writeQueue.getState().writes).toMatchObject([
      { userId: 'user-1', review: { text: 'Too dark.' } },
    ]),
  );
});

it('opens from My Visits when the exhibition cannot be loaded', async () => {
  await renderMemberApp('/visits', {
    api: { 'GET /me/visits': buildVisitPage([{}]), [`GET ${EXHIBITION_PATH}`]: failTemporarily },
  });

  await pressButton('Rate Counterweight');

  expect(await screen.findByRole('button', { name: 'Save review' })).toBeOnTheScreen();
});

it('offers no form to a member without a visit', async () => {
  await renderMemberApp(REVIEW_PATH, { api: { [`GET ${EXHIBITION_PATH}`]: buildExhibition() } });

  expect(await screen.findByText('See it first')).toBeOnTheScreen();
});
