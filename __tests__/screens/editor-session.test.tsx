import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { renderAsEditor } from '../support/editor-exhibition';
import { createProblem } from '../support/fake-api';
import { EXHIBITION_ID, VENUE_ID } from '../support/fixtures';
import { enterText, pressButton } from '../support/interactions';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'new-id' }));

const EDIT_URL = `/editor/exhibitions/${EXHIBITION_ID}`;
const NEW_URL = `/editor/exhibitions/new?venueId=${VENUE_ID}`;

/** Types a title, loses the session to a 401, and signs in as the editor or as `userId`. */
async function typeTitleAndSignInAgain(url: string, userId?: string) {
  const app = await renderAsEditor(url);
  const editor = app.stores.session.getState().user;
  const user = { ...editor, id: userId ?? editor.id };
  await enterText('Title', 'Unsaved title');

  app.api.handlers['GET /me'] = createProblem(401, 'unauthorized');
  await act(() => app.queryClient.refetchQueries());
  await pressButton('Sign in');
  app.api.handlers['GET /me'] = user;
  app.api.handlers['POST /auth/verify'] = { sessionToken: 'new-token', user };
  await act(() => router.push('/sign-in/verify?token=abc'));
}

it.each([EDIT_URL, NEW_URL])(
  'keeps what was typed at %s across a 401 and a new sign-in',
  async (url) => {
    await typeTitleAndSignInAgain(url);

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Unsaved title');
  },
);

it('does not show what was typed to another user', async () => {
  await typeTitleAndSignInAgain(EDIT_URL, 'other-user');

  expect(await screen.findByLabelText('Title')).not.toHaveDisplayValue('Unsaved title');
});
