import path from 'node:path';
import { z } from 'zod';
import { HOUR_MS } from './durations.js';

type Environment = Record<string, string | undefined>;

const httpUrlSchema = z.url({ protocol: /^https?$/ });
const directorySchema = z.string().transform((directory) => path.resolve(directory));
const listSchema = z.string().transform((list) => list.split(',').map((item) => item.trim()));

const commandEnvironmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  TILES_DIRECTORY: directorySchema.default(path.resolve(import.meta.dirname, '../tiles')),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

const serverEnvironmentSchema = commandEnvironmentSchema.extend({
  HOST: z.string().optional(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  PUBLIC_URL: httpUrlSchema.transform((url) => url.replace(/\/+$/, '')),
  TRUST_PROXY: z.coerce.number().int().min(0).default(0),
  // The app abandons a request after 10 s.
  QUERY_TIMEOUT_MS: z.coerce.number().int().min(1).max(HOUR_MS).default(5000),
  MEDIA_DIRECTORY: directorySchema,
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  SUPPORT_EMAIL: z.email(),
  SMS_GATEWAY_URL: httpUrlSchema,
  SMS_DAILY_LIMIT: z.coerce.number().int().min(1).default(1000),
  IOS_APP_ID: z.string().optional(),
  ANDROID_PACKAGE_NAME: z.string().default('app.vernimap'),
  ANDROID_CERTIFICATE_FINGERPRINTS: listSchema.default([]),
});

function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  // Values are left out because the URLs can hold passwords.
  const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new Error(['Invalid configuration:', ...lines].join('\n'));
}

/** Reads the variables that operator commands need. */
export function loadCommandConfig(environment: Environment) {
  const variables = parseEnvironment(commandEnvironmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    tilesDirectory: variables.TILES_DIRECTORY,
    logLevel: variables.LOG_LEVEL,
  };
}

/** Reads the server's variables, which docs/operations.md describes. */
export function loadConfig(environment: Environment) {
  const variables = parseEnvironment(serverEnvironmentSchema, environment);
  return {
    ...loadCommandConfig(environment),
    host: variables.HOST,
    port: variables.PORT,
    publicUrl: variables.PUBLIC_URL,
    trustedProxyCount: variables.TRUST_PROXY,
    queryTimeoutMs: variables.QUERY_TIMEOUT_MS,
    mediaDirectory: variables.MEDIA_DIRECTORY,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    supportEmail: variables.SUPPORT_EMAIL,
    smsGatewayUrl: variables.SMS_GATEWAY_URL,
    smsDailyLimit: variables.SMS_DAILY_LIMIT,
    iosAppId: variables.IOS_APP_ID,
    androidPackageName: variables.ANDROID_PACKAGE_NAME,
    androidCertificateFingerprints: variables.ANDROID_CERTIFICATE_FINGERPRINTS,
  };
}

export type CommandConfig = ReturnType<typeof loadCommandConfig>;
export type Config = ReturnType<typeof loadConfig>;
