import { screen, waitFor } from '@testing-library/react-native';

import { DAY_MS } from '@/libs/dates/dates';
import { createBookmarkStore } from '@/stores/bookmark-store';

import { createProblem, failToConnect } from '../support/fake-api';
import { advanceTime } from '../support/interactions';
import { restartOffline } from '../support/member-app';
import { createMemoryStorage } from '../support/memory-storage';
import { buildNumberedExhibition, renderWithBookmarks } from '../support/render-bookmarks';

function getListedTitles() {
  return screen.queryAllByText(/^Show \d+$/).map((element) => element.props.children);
}

describe('bookmarks', () => {
  it('are listed nearest first', async () => {
    await renderWithBookmarks('/bookmarks', [
      buildNumberedExhibition(2),
      buildNumberedExhibition(1),
    ]);

    await waitFor(() => expect(getListedTitles()).toEqual(['Show 1', 'Show 2']));
  });

  it('drop out once ended', async () => {
    const ended = buildNumberedExhibition(1, { endsAt: new Date(Date.now() - 1000).toISOString() });
    await renderWithBookmarks('/bookmarks', [ended]);

    expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
  });

  it('drop out once no longer listed', async () => {
    await renderWithBookmarks('/bookmarks', [buildNumberedExhibition(1)], {
      'GET /exhibitions/exhibition-1': createProblem(404, 'not_found'),
    });

    expect(await screen.findByText('Nothing saved yet')).toBeOnTheScreen();
  });

  it('are not removed for an end date that could not be refreshed', async () => {
    const endsAt = new Date(Date.now() + DAY_MS).toISOString();
    const firstLaunch = await renderWithBookmarks('/bookmarks', [
      buildNumberedExhibition(1, { endsAt }),
    ]);
    await advanceTime(100);
    jest.setSystemTime(Date.now() + 2 * DAY_MS);

    const { stores } = await restartOffline(firstLaunch, '/bookmarks');
    await advanceTime(100);

    expect(stores.bookmarks.getState().exhibitions).toHaveProperty('exhibition-1');
  });

  it('open offline with an empty cache', async () => {
    await renderWithBookmarks('/exhibitions/exhibition-1', [buildNumberedExhibition(1)], {
      'GET /exhibitions/exhibition-1': failToConnect,
      'GET /exhibitions/exhibition-1/reviews': failToConnect,
      'GET /tiles/coverage': failToConnect,
      'GET /venues': failToConnect,
    });

    await screen.findAllByText('Offline — showing saved data');
    expect(screen.getByRole('heading', { name: 'Show 1' })).toBeOnTheScreen();
  });

  it("keep nothing of the member's visit or review", () => {
    const store = createBookmarkStore(createMemoryStorage());
    store
      .getState()
      .putBookmark(
        buildNumberedExhibition(1, { visit: { id: 'visit' }, review: { id: 'review' } }),
      );

    expect(store.getState().exhibitions['exhibition-1']).toMatchObject({
      visit: null,
      review: null,
    });
  });
});
