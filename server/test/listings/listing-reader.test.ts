import { expect, test, vi } from 'vitest';
import { createListingReader } from '../../src/listings/listing-reader.js';
import {
  findLatestRevision,
  NO_REVISION,
  type Revision,
} from '../../src/listings/listings.repository.js';
import { createTestApp } from '../support/test-app.js';

vi.mock('../../src/listings/listings.repository.js', { spy: true });

const { database, factories } = await createTestApp();

test('a read during an update has the commit that the update missed', async () => {
  const readListings = createListingReader(database);
  const staleRevision = Promise.withResolvers<Revision>();
  vi.mocked(findLatestRevision).mockReturnValueOnce(staleRevision.promise);
  void readListings();
  const venue = await factories.createVenue();

  const read = readListings();
  staleRevision.resolve(NO_REVISION);

  expect((await read).findVenue(venue.id)).toBeDefined();
});

test('a read after a failed update succeeds', async () => {
  const readListings = createListingReader(database);
  const venue = await factories.createVenue();
  vi.mocked(findLatestRevision).mockRejectedValueOnce(new Error('connection lost'));

  await expect(readListings()).rejects.toThrow('connection lost');

  expect((await readListings()).findVenue(venue.id)).toBeDefined();
});
