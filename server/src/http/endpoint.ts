import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { SessionUser } from '../sessions/sessions.repository.js';

export type Authentication = 'none' | 'optional' | 'required';
export type AddressRateLimitName = 'requests' | 'routes' | 'itineraries';

/** A schema for JSON, a content type such as `text/html` for other bodies, or null for no body. */
export type ResponseDefinition = z.ZodType | string | null;

export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** An Express pattern, such as `/venues/:id`. */
  path: string;
  operationId: string;
  summary: string;
  authentication: Authentication;
  /** The limit per IP address. The default is `requests`. */
  rateLimit?: AddressRateLimitName | 'none';
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** A JSON body. */
  body?: z.ZodType;
  /** Documents a multipart body, which the handler reads itself after authorising the caller. */
  multipartBody?: z.ZodObject;
  /** Limits that no schema expresses. They reach the app through the document's `x-limits`. */
  limits?: Record<string, number>;
  /** Successful responses by status. Every error response is a Problem. */
  responses: Record<number, ResponseDefinition>;
}

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

interface UserByAuthentication {
  none: undefined;
  optional: SessionUser | undefined;
  required: SessionUser;
}

export interface HandlerInput<Definition extends Endpoint> {
  params: Parsed<Definition['params']>;
  query: Parsed<Definition['query']>;
  body: Parsed<Definition['body']>;
  user: UserByAuthentication[Definition['authentication']];
  request: Request;
  response: Response;
}

type Headers = Record<string, string>;

type StatusResult<Status, Definition> = Definition extends z.ZodType
  ? { status: Status; headers?: Headers; body: z.input<Definition> }
  : Definition extends string
    ? { status: Status; headers?: Headers; body: Buffer | string }
    : { status: Status; headers?: Headers; body?: undefined };

type HandlerResult<Responses> = {
  [Status in keyof Responses]: StatusResult<Status, Responses[Status]>;
}[keyof Responses];

export type Handler<Definition extends Endpoint> = (
  input: HandlerInput<Definition>,
) => HandlerResult<Definition['responses']> | Promise<HandlerResult<Definition['responses']>>;
