import { z } from 'zod';
import { emailSchema, userSchema } from '../users/users.schemas.js';

const MAX_TOKEN_LENGTH = 200;

/** Any short text, so that a link that a mail client has cut off reads as expired. */
export const tokenSchema = z.string().max(MAX_TOKEN_LENGTH);

export const linkRequestSchema = z.object({ email: emailSchema });

export const linkTokenSchema = z.object({ token: tokenSchema });

export const sessionSchema = z
  .object({ sessionToken: z.string(), user: userSchema })
  .meta({ id: 'Session' });

export const challengeSchema = z.object({ challengeToken: z.string() }).meta({ id: 'Challenge' });

export const verificationSchema = z.union([sessionSchema, challengeSchema]);
