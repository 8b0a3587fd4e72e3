import { randomUUID } from 'node:crypto';
import type { Insertable } from 'kysely';
import type { Tables } from '../../src/database/tables/index.js';
import type { Dependencies } from '../../src/dependencies.js';
import { createSession } from '../../src/sessions/sessions.repository.js';
import { findTimeZone } from '../../src/venues/time-zone.js';

/** The initial time of a test app's clock: a Wednesday, 14:00 in Helsinki. */
export const TEST_NOW = new Date('2027-02-10T12:00:00Z');

const HELSINKI = { lat: 60.1699, lng: 24.9384 };
const CURRENT_DATES = { startDate: '2027-02-01', endDate: '2027-02-28' };

type Values<Table extends keyof Tables> = Partial<Insertable<Tables[Table]>>;

/** Inserts valid rows. Each factory creates the parent rows that its values do not name. */
export function createFactories({ database, getNow }: Pick<Dependencies, 'database' | 'getNow'>) {
  /** Returns a signed-in user; send `headers` with `.set(user.headers)`. */
  async function createUser(values: Values<'users'> = {}) {
    const user = await database
      .insertInto('users')
      .values({ email: `${randomUUID()}@vernimap.test`, ...values })
      .returningAll()
      .executeTakeFirstOrThrow();
    const sessionToken = await createSession(database, user.id, getNow());
    return { ...user, sessionToken, headers: { Authorization: `Bearer ${sessionToken}` } };
  }

  async function createEditor(...venueIds: [string, ...string[]]) {
    const user = await createUser();
    await database
      .insertInto('venueEditors')
      .values(venueIds.map((venueId) => ({ userId: user.id, venueId })))
      .execute();
    return user;
  }

  function createVenue(values: Values<'venues'> = {}) {
    const venue = {
      name: 'Galleria Aalto',
      address: 'Annankatu 1',
      city: 'Helsinki',
      countryCode: 'FI',
      ...HELSINKI,
      ...values,
    };
    return database
      .insertInto('venues')
      .values({ kind: 'gallery', timeZone: findTimeZone(venue), ...venue })
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  async function createFair(values: Values<'fairs'> = {}) {
    const venueId = values.venueId ?? (await createVenue({ kind: 'fair', name: 'Fair Hall' })).id;
    return database
      .insertInto('fairs')
      .values({ name: 'Art Week', ...CURRENT_DATES, ...values, venueId })
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  /** By default the exhibition is published and current at `TEST_NOW`. */
  async function createExhibition(values: Values<'exhibitions'> = {}) {
    const venueId = values.venueId ?? (await createVenue()).id;
    return database
      .insertInto('exhibitions')
      .values({
        title: 'Northern Light',
        status: 'published',
        ...CURRENT_DATES,
        ...values,
        venueId,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  async function createWall(values: Values<'walls'> = {}) {
    const exhibitionId = values.exhibitionId ?? (await createExhibition()).id;
    return database
      .insertInto('walls')
      .values({ order: 0, widthCm: 800, heightCm: 300, ...values, exhibitionId })
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  async function createWork(values: Values<'works'> = {}) {
    const wallId = values.wallId ?? (await createWall()).id;
    return database
      .insertInto('works')
      .values({
        artist: 'Aino Laine',
        title: 'Untitled',
        widthCm: 100,
        heightCm: 100,
        ...values,
        wallId,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  /** Inserts the row only, with no file. */
  function createImage(values: Values<'images'> = {}) {
    return database
      .insertInto('images')
      .values({
        name: `${randomUUID()}.jpg`,
        width: 2000,
        height: 1000,
        color: '#336699',
        ...values,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  async function createVisit(values: Values<'visits'> = {}) {
    const userId = values.userId ?? (await createUser()).id;
    const exhibitionId = values.exhibitionId ?? (await createExhibition()).id;
    return database
      .insertInto('visits')
      .values({ arrivedAt: getNow(), accuracyM: 10, ...HELSINKI, ...values, userId, exhibitionId })
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  /** Also creates the visit that the review requires. */
  async function createReview(values: Omit<Values<'reviews'>, 'visitId'> = {}) {
    const {
      id: visitId,
      userId,
      exhibitionId,
    } = await createVisit({ userId: values.userId, exhibitionId: values.exhibitionId });
    return database
      .insertInto('reviews')
      .values({ thumb: 'up', ...values, visitId, userId, exhibitionId })
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  return {
    createUser,
    createEditor,
    createVenue,
    createFair,
    createExhibition,
    createWall,
    createWork,
    createImage,
    createVisit,
    createReview,
  };
}
