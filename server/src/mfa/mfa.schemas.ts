import { z } from 'zod';
import { tokenSchema } from '../auth/auth.schemas.js';
import { CODE_LENGTH } from './codes.js';

const MAX_PHONE_NUMBER_LENGTH = 40;

export const enrollmentSchema = z.object({
  phoneNumber: z.string().trim().max(MAX_PHONE_NUMBER_LENGTH),
  regionCode: z
    .string()
    .max(3)
    .toUpperCase()
    .optional()
    .describe("The device's region, for a phoneNumber without a country code."),
});

export const codeSubmissionSchema = z
  .object({
    challengeToken: tokenSchema,
    code: z
      .string()
      .overwrite((code) => code.replace(/[\s-]/g, ''))
      .length(CODE_LENGTH)
      .regex(/^\d+$/, 'expected digits only'),
  })
  .meta({ id: 'CodeSubmission' });

export const resendRequestSchema = z.object({ challengeToken: tokenSchema });

export type CodeSubmission = z.infer<typeof codeSubmissionSchema>;
