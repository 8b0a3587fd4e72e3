import { domainToASCII } from 'node:url';
import { z } from 'zod';
import { idSchema, instantSchema } from '../http/schemas.js';

const MAX_EMAIL_LENGTH = 254;

function encodeDomain(email: string): string {
  return email.replace(/(?<=@)[\p{L}\p{M}\p{N}.-]+$/u, domainToASCII);
}

/** Yields the stored form of an address: trimmed, in lower case, with its domain in ASCII. */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .transform(encodeDomain)
  .pipe(z.email());

export const userSchema = z
  .object({
    id: idSchema,
    email: z.string(),
    mfaEnabled: z.boolean(),
    unitsPref: z.enum(['auto', 'metric', 'imperial']),
    editorVenueIds: z.array(idSchema),
    createdAt: instantSchema,
  })
  .meta({ id: 'User' });

export type User = z.infer<typeof userSchema>;

export const userUpdateSchema = userSchema.pick({ unitsPref: true });

export const supportSchema = z.object({ supportEmail: z.string() });
