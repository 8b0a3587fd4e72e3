import { hash, randomBytes } from 'node:crypto';

/** Returns 256 random bits as base64url, which deep links carry without escaping. */
export function generateToken(): string {
  return randomBytes(32).toString('base64url');
}

export function hashToken(token: string): string {
  return hash('sha256', token);
}
