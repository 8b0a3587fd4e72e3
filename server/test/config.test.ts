import { expect, test } from 'vitest';
import { loadCommandConfig, loadConfig } from '../src/config.js';
import { testEnvironment } from './support/environment.js';

test('names every missing variable', () => {
  expect(() => loadConfig({ ...testEnvironment, PUBLIC_URL: undefined, SMTP_URL: '' })).toThrow(
    /PUBLIC_URL: is required\s+SMTP_URL: is required/,
  );
});

test('does not print an invalid URL, which can hold a password', () => {
  expect(() =>
    loadConfig({ ...testEnvironment, DATABASE_URL: 'mysql://a:secret@localhost' }),
  ).toThrow(/^(?!.*secret).*DATABASE_URL/s);
});

test('trusts no proxy by default', () => {
  expect(loadConfig(testEnvironment).trustedProxyCount).toBe(0);
});

test('removes the trailing slash of PUBLIC_URL', () => {
  expect(loadConfig({ ...testEnvironment, PUBLIC_URL: 'https://a.test/' }).publicUrl).toBe(
    'https://a.test',
  );
});

test('operator commands need only DATABASE_URL', () => {
  expect(loadCommandConfig({ DATABASE_URL: 'postgres://localhost/a' }).databaseUrl).toBe(
    'postgres://localhost/a',
  );
});
