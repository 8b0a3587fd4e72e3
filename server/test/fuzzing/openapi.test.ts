import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { createApi } from '../../src/api.js';
import type { Endpoint } from '../../src/http/endpoint.js';
import { createOpenApiDocument } from '../../src/http/openapi.js';
import { createAccountsApp } from '../accounts/accounts-app.js';
import { unlimitedRateLimits } from '../support/rate-limits.js';
import { generateValue, type JsonSchema } from './arbitraries.js';

// FUZZ_SEED and FUZZ_REQUEST_COUNT allow a longer run on other inputs.
const SEED = Number(process.env.FUZZ_SEED ?? 1);
const REQUEST_COUNT = Number(process.env.FUZZ_REQUEST_COUNT ?? 40);

type Content = Record<string, { schema: JsonSchema }>;

interface Operation {
  parameters?: { name: string; in: string; required?: boolean; schema: JsonSchema }[];
  requestBody?: { content: Content };
  responses: Record<string, { content?: Content }>;
}

interface OpenApiDocument {
  paths: Record<string, Record<Endpoint['method'], Operation>>;
  components: { schemas: Record<string, JsonSchema> };
}

const { request, factories, dependencies } = await createAccountsApp({
  rateLimits: unlimitedRateLimits,
});
const document = createOpenApiDocument(createApi(dependencies).endpoints) as OpenApiDocument;
const components = document.components.schemas;
const operations = Object.entries(document.paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, operation]) => ({
    path,
    method: method as Endpoint['method'],
    operation,
  })),
);

/** Creates one record of each type and their editor, so that requests get past the 403 and the 404. */
async function createExamples(path: string) {
  const fair = await factories.createFair();
  const { id: exhibitionId, venueId } = await factories.createExhibition();
  const { id: wallId } = await factories.createWall({ exhibitionId });
  const { id: workId } = await factories.createWork({ wallId });
  const editor = await factories.createEditor(venueId, fair.venueId);
  await factories.createVisit({ exhibitionId, userId: editor.id });
  const { id: reviewId } = await factories.createReview({ exhibitionId });
  const imageUrl = `/media/${(await factories.createImage()).name}`;
  const idsByCollection: Record<string, string[]> = {
    venues: [venueId, fair.venueId],
    fairs: [fair.id],
    exhibitions: [exhibitionId],
    walls: [wallId],
    works: [workId],
    reviews: [reviewId],
  };
  const examples = {
    id: idsByCollection[path.match(/(\w+)\/{id}/)?.[1] ?? ''] ?? [exhibitionId],
    venueId: [venueId, fair.venueId],
    fairId: [fair.id],
    parentFairId: [fair.id],
    exhibitionId: [exhibitionId],
    exhibitionIds: [exhibitionId],
    wallId: [wallId],
    wallIds: [wallId],
    imageUrl: [imageUrl],
    coverImageUrl: [imageUrl],
    bbox: ['24,60,25,61', '-180,-90,180,90', '0,0,0,0', '1e-320,0,1,1e-320'],
    from: ['60.1699,24.9384', '90,180'],
    to: ['60.171,24.94', '90,-180'],
    lat: [60.1699, 90],
    lng: [24.9384, -180],
    accuracyM: [10],
    countryCode: ['FI'],
    openingHours: ['Tue-Sat 11-6'],
    code: ['123456'],
    fontstack: ['DM Sans Regular'],
    range: ['0-255'],
    email: ['fuzz@vernimap.test'],
    phoneNumber: ['+358401234567'],
    z: [0, 15],
    x: [0, 18654],
    y: [0, 9484],
  };
  return { headers: editor.headers, context: { components, examples } };
}

function encodeParameter(value: unknown): string {
  return encodeURIComponent(
    (typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed(),
  );
}

function buildUrl(path: string, parameters: Record<string, unknown>): string {
  const query = Object.entries(parameters)
    .filter(([name]) => !path.includes(`{${name}}`))
    .map(([name, value]) => `${name}=${encodeParameter(value)}`);
  return `${path.replace(/{(\w+)}/g, (_match, name: string) => encodeParameter(parameters[name]) || '-')}?${query.join('&')}`;
}

const validators = new Map<JsonSchema, z.ZodType>();

function getValidator(schema: JsonSchema): z.ZodType {
  const validator = validators.get(schema) ?? compileSchema(schema);
  validators.set(schema, validator);
  return validator;
}

function compileSchema(schema: JsonSchema): z.ZodType {
  const source = JSON.stringify({ ...schema, $defs: components }).replaceAll(
    '#/components/schemas/',
    '#/$defs/',
  );
  return z.fromJSONSchema(JSON.parse(source));
}

test.for(operations)(
  '$method $path gives no 5xx and matches its response schemas',
  async ({ path, method, operation }) => {
    const { headers, context } = await createExamples(path);
    const { parameters = [], requestBody, responses } = operation;
    const bodySchema = requestBody?.content['application/json']?.schema;
    const numRuns = parameters.length > 0 || requestBody ? REQUEST_COUNT : 1;
    const requests = fc.record({
      parameters: fc.record(
        Object.fromEntries(
          parameters.map(({ name, schema }) => [name, generateValue(schema, name, context)]),
        ),
        { requiredKeys: parameters.filter(({ required }) => required).map(({ name }) => name) },
      ),
      body: bodySchema ? generateValue(bodySchema, 'body', context) : fc.constant(undefined),
      file: requestBody && !bodySchema ? fc.uint8Array({ size: 'large' }) : fc.constant(undefined),
    });

    for (const { parameters, body, file } of await fc.sample(requests, {
      seed: SEED,
      numRuns,
    })) {
      const url = buildUrl(path, parameters);
      const pending = request[method](url).set(headers);
      const response = await (file
        ? pending.attach('file', Buffer.from(file), 'upload')
        : pending.type('json').send(JSON.stringify(body)));

      const description = `${url} ${JSON.stringify(body)} answered ${response.status}`;
      expect(response.status, description).toBeLessThan(500);
      const documented = responses[response.status < 400 ? response.status : 'default'];
      expect(documented, description).toBeDefined();
      const schema = documented?.content?.[response.type]?.schema;
      if (schema && response.type.endsWith('json'))
        expect(getValidator(schema).safeParse(response.body).error, description).toBeUndefined();
    }
  },
);

test.for([
  { problem: 'over 1 MB', body: JSON.stringify({ email: 'x'.repeat(1024 * 1024) }), status: 413 },
  {
    problem: 'nested 100,000 deep',
    body: `{"email":${'['.repeat(100_000)}${']'.repeat(100_000)}}`,
    status: 400,
  },
  { problem: 'truncated', body: '{"email":', status: 400 },
])('a JSON body that is $problem is a $status', async ({ body, status }) => {
  expect((await request.post('/auth/link').type('json').send(body)).status).toBe(status);
});

test('a body that is not JSON is a 415', async () => {
  expect((await request.post('/auth/link').type('form').send('email=a')).status).toBe(415);
});
