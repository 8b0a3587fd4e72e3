import { z } from 'zod';

export const PROBLEM_CONTENT_TYPE = 'application/problem+json';

const parameterErrorSchema = z.object({ parameter: z.string(), message: z.string() });

export const problemSchema = z
  .object({
    title: z.string(),
    status: z.int(),
    code: z.string().describe('Stable identifier of the cause, in snake_case.'),
    detail: z.string(),
    errors: z.array(parameterErrorSchema).optional(),
    retryAfterSeconds: z.int().optional(),
  })
  .meta({ id: 'Problem' });

export type Problem = z.infer<typeof problemSchema>;
export type ParameterError = z.infer<typeof parameterErrorSchema>;
type ProblemOptions = Pick<Problem, 'errors' | 'retryAfterSeconds'> & ErrorOptions;

/** Thrown from a handler, it becomes a problem+json response with `detail` as its message. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    detail: string,
    readonly options: ProblemOptions = {},
  ) {
    super(detail, options);
  }
}

export function createNotFoundError(recordType: string, id: string | number): HttpError {
  return new HttpError(404, 'not_found', `${recordType} ${id} does not exist`);
}

/** Each `message` is a full sentence that names its parameter and value. */
export function createValidationError(...errors: ParameterError[]): HttpError {
  const detail = errors.map((error) => error.message).join('; ');
  return new HttpError(400, 'invalid_request', detail, { errors });
}
