import { describe, expect, it } from 'vitest';
import { parseMobileNumber } from '../../src/mfa/phone-number.js';

describe('parseMobileNumber', () => {
  it.each([
    ['+358 40 123 4567', undefined, '+358401234567'],
    ['00358-40-1234567', 'US', '+358401234567'],
    ['040 1234567', 'FI', '+358401234567'],
    ['+44 (0)7911 123456', 'DE', '+447911123456'],
    ['(212) 555-0123', 'US', '+12125550123'],
    ['\u202A+49 151 23456789\u202C', '419', '+4915123456789'],
  ])('reads %j in region %s', (text, regionCode, expectedNumber) => {
    expect(parseMobileNumber(text, regionCode)).toBe(expectedNumber);
  });

  it.each(['', 'call me', '040 1234567', '+358 40', '+49 221 1234567'])('rejects %j', (text) => {
    expect(() => parseMobileNumber(text)).toThrow('phoneNumber is not a mobile number');
  });
});
