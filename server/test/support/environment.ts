/** Valid server variables. The mail and SMS addresses are loopback ports on which nothing listens. */
export const testEnvironment = {
  DATABASE_URL: process.env.DATABASE_URL ?? 'postgres://localhost:5432/vernimap_dev',
  HOST: '127.0.0.1',
  PORT: '0',
  PUBLIC_URL: 'https://api.vernimap.test',
  // Long enough that a slow machine fails no test.
  QUERY_TIMEOUT_MS: '120000',
  MEDIA_DIRECTORY: 'media',
  SMTP_URL: 'smtp://127.0.0.1:1',
  MAIL_FROM: 'Vernimap <mail@vernimap.test>',
  SUPPORT_EMAIL: 'support@vernimap.test',
  SMS_GATEWAY_URL: 'http://127.0.0.1:1/messages',
};
