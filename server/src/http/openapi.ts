import { STATUS_CODES } from 'node:http';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiResponseObject,
} from 'zod-openapi';
import type { Authentication, Endpoint, ResponseDefinition } from './endpoint.js';
import { PROBLEM_CONTENT_TYPE, problemSchema } from './problem.js';

const securityByAuthentication: Record<Authentication, Record<string, string[]>[]> = {
  none: [],
  optional: [{}, { bearer: [] }],
  required: [{ bearer: [] }],
};

function describeResponse(
  status: string,
  definition: ResponseDefinition,
): ZodOpenApiResponseObject {
  const description = STATUS_CODES[status] ?? status;
  if (definition === null) return { description };
  if (typeof definition === 'string') {
    return { description, content: { [definition]: { schema: { type: 'string' } } } };
  }
  return { description, content: { 'application/json': { schema: definition } } };
}

function describeRequestBody({
  body,
  multipartBody,
}: Endpoint): ZodOpenApiOperationObject['requestBody'] {
  if (body) return { required: true, content: { 'application/json': { schema: body } } };
  return (
    multipartBody && {
      required: true,
      content: { 'multipart/form-data': { schema: multipartBody } },
    }
  );
}

function describeOperation(endpoint: Endpoint): ZodOpenApiOperationObject {
  const responses = Object.entries(endpoint.responses).map(([status, definition]) => [
    status,
    describeResponse(status, definition),
  ]);
  return {
    operationId: endpoint.operationId,
    summary: endpoint.summary,
    security: securityByAuthentication[endpoint.authentication],
    requestParams: {
      ...(endpoint.params && { path: endpoint.params }),
      ...(endpoint.query && { query: endpoint.query }),
    },
    requestBody: describeRequestBody(endpoint),
    responses: {
      ...Object.fromEntries(responses),
      default: {
        description: 'Error',
        content: { [PROBLEM_CONTENT_TYPE]: { schema: problemSchema } },
      },
    },
  };
}

/** A schema with `.meta({ id })` becomes a named component. */
export function createOpenApiDocument(endpoints: Endpoint[]): ReturnType<typeof createDocument> {
  const paths: ZodOpenApiPathsObject = {};
  for (const endpoint of endpoints) {
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [endpoint.method]: describeOperation(endpoint) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Vernimap API', version: '1.1.0' },
    components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    paths,
    'x-limits': Object.fromEntries(endpoints.flatMap(({ limits = {} }) => Object.entries(limits))),
  });
}
