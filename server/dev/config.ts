import { tmpdir } from 'node:os';
import path from 'node:path';
import { loadConfig, type Config } from '../src/config.js';

/** The server's configuration, with development defaults for the variables that are not set. */
export function loadDevConfig(): Config {
  return loadConfig({
    DATABASE_URL: 'postgres://localhost:5432/vernimap_dev',
    PUBLIC_URL: `http://localhost:${process.env.PORT ?? 4000}`,
    MEDIA_DIRECTORY: path.join(tmpdir(), 'vernimap-dev-media'),
    SMTP_URL: 'smtp://127.0.0.1:4025',
    MAIL_FROM: 'Vernimap <hello@vernimap.test>',
    SUPPORT_EMAIL: 'support@vernimap.test',
    SMS_GATEWAY_URL: 'http://127.0.0.1:4002/messages',
    ...process.env,
  });
}
