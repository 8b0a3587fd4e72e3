import { expect, test } from 'vitest';
import { createLogger } from '../src/logger.js';

test('logs an error with the code but not the message of its cause', () => {
  const lines: string[] = [];
  const logger = createLogger('info', { write: (line) => lines.push(line) });
  const cause = Object.assign(new Error('550 ana@vernimap.test is unknown'), { code: 'EENVELOPE' });

  logger.error({ error: new Error('delivery failure', { cause }) }, 'Request failed');

  expect(lines.join()).toContain('EENVELOPE');
  expect(lines.join()).not.toContain('ana@vernimap.test');
});
