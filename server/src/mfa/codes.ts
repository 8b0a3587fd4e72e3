import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const MAX_CODE_ATTEMPTS = 5;

export function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

/** The key is not stored, so a copy of the database cannot be searched for the million codes. */
export function hashCode(code: string, challengeToken: string): string {
  return createHmac('sha256', challengeToken).update(code).digest('hex');
}

export function matchesCodeHash(code: string, challengeToken: string, codeHash: string): boolean {
  return timingSafeEqual(Buffer.from(hashCode(code, challengeToken)), Buffer.from(codeHash));
}
