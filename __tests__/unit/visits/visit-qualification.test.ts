import { findEntranceFix } from '@/libs/visits/entrance-fixes';
import { findDateFailure, findFixFailure } from '@/libs/visits/visit-qualification';

import { buildFix, ENTRANCE, moveNorth } from '../../support/visit-fixtures';

const NOW = new Date(2027, 1, 10, 12).getTime();

describe('findFixFailure', () => {
  it.each([
    ['is 29.99 m away', moveNorth(ENTRANCE, 29.99), null],
    ['is 30.01 m away', moveNorth(ENTRANCE, 30.01), 'too_far'],
    ['has accuracyM 50', { accuracyM: 50 }, null],
    ['has accuracyM 50.01', { accuracyM: 50.01 }, 'accuracy_too_low'],
    ['is 30 s old', { timestamp: NOW - 30_000 }, null],
    ['is over 30 s old', { timestamp: NOW - 30_001 }, 'no_fix'],
    ['is mocked', { isMocked: true }, 'mocked'],
  ])('judges a fix that %s', (_condition, overrides, expected) => {
    expect(findFixFailure(buildFix({ timestamp: NOW, ...overrides }), [ENTRANCE], NOW)).toBe(
      expected,
    );
  });

  it('accepts a fix at any one of several entrances', () => {
    const entrances = [moveNorth(ENTRANCE, 200), ENTRANCE];

    expect(findFixFailure(buildFix({ timestamp: NOW }), entrances, NOW)).toBeNull();
  });
});

describe('findDateFailure', () => {
  const februaryInHelsinki = {
    startsAt: '2027-01-31T22:00:00.000Z',
    endsAt: '2027-02-28T22:00:00.000Z',
  };

  it.each([
    ['2027-01-31T23:59:59+02:00', 'exhibition_not_started'],
    ['2027-02-01T00:00:00+02:00', null],
    ['2027-02-28T23:59:59+02:00', null],
    ['2027-03-01T00:00:00+02:00', 'exhibition_ended'],
  ])('judges an arrival at %s', (instant, expected) => {
    expect(findDateFailure(februaryInHelsinki, Date.parse(instant))).toBe(expected);
  });
});

describe('findEntranceFix', () => {
  const fix = buildFix({ timestamp: NOW });
  const entranceFixes = [{ userId: 'user-1', venueId: 'venue-1', fix }];
  const midnight = new Date(2027, 1, 11).getTime();

  it('returns the fix until the end of its day', () => {
    expect(findEntranceFix(entranceFixes, 'user-1', [ENTRANCE], midnight - 1)).toBe(fix);
  });

  it.each([
    ['on the next day', 'user-1', ENTRANCE, midnight],
    ['for another user', 'user-2', ENTRANCE, NOW],
    ['for another entrance', 'user-1', moveNorth(ENTRANCE, 40), NOW],
  ])('returns nothing %s', (_condition, userId, entrance, now) => {
    expect(findEntranceFix(entranceFixes, userId, [entrance], now)).toBeUndefined();
  });
});
