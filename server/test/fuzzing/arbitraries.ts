import * as fc from 'fast-check';

/** The keywords of JSON Schema that the OpenAPI document uses. */
export interface JsonSchema {
  $ref?: string;
  type?: string | string[];
  format?: string;
  const?: unknown;
  enum?: unknown[];
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
  required?: string[];
  items?: JsonSchema;
  minimum?: number;
  maximum?: number;
  minLength?: number;
  maxLength?: number;
  minItems?: number;
}

export interface GeneratorContext {
  components: Record<string, JsonSchema>;
  /** Values by parameter name that a schema cannot suggest, such as the ids of existing records. */
  examples: Record<string, unknown[]>;
}

const nestedArray: unknown = JSON.parse('['.repeat(1000) + ']'.repeat(1000));

const malformedValues = fc.constantFrom<unknown>(
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud800',
  '%',
  "'; --",
  '../..',
  '😀',
  'x'.repeat(6000),
  'NaN',
  '1e999',
  '__proto__',
  '0000-01-01',
  '2027-02-30',
  '9999-12-31',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-23:59',
  0,
  -1,
  0.5,
  2 ** 31,
  2 ** 53,
  1e308,
  -1e308,
  5e-324,
  null,
  true,
  [],
  {},
  nestedArray,
);

const MALFORMED_WEIGHT = 1;
const VALID_WEIGHT = 7;

function generateString(schema: JsonSchema): fc.Arbitrary<string> {
  const instants = fc
    .date({ min: new Date('2027-02-01'), max: new Date('2027-03-01'), noInvalidDate: true })
    .map((date) => date.toISOString());
  if (schema.format === 'date-time') return instants;
  if (schema.format === 'date') return instants.map((instant) => instant.slice(0, 10));
  if (schema.format === 'uuid') return fc.uuid();
  if (schema.format === 'email') return fc.nat().map((number) => `${number}@vernimap.test`);
  return fc.string({ unit: 'binary', minLength: schema.minLength, maxLength: schema.maxLength });
}

function generateByType(
  schema: JsonSchema,
  name: string,
  context: GeneratorContext,
): fc.Arbitrary<unknown> {
  const { type, minimum: min, maximum: max } = schema;
  if (Array.isArray(type))
    return fc.oneof(
      ...type.map((member) => generateByType({ ...schema, type: member }, name, context)),
    );
  if (type === 'object') {
    const properties = Object.entries(schema.properties ?? {}).map(
      ([key, property]) => [key, generateValue(property, key, context)] as const,
    );
    return fc.record(Object.fromEntries(properties), { requiredKeys: schema.required ?? [] });
  }
  if (type === 'array')
    return fc.array(generateValue(schema.items ?? {}, name, context), {
      minLength: schema.minItems,
      maxLength: 3,
    });
  if (type === 'integer') return fc.integer({ min, max });
  if (type === 'number') return fc.double({ min, max, noNaN: true, noDefaultInfinity: true });
  if (type === 'boolean') return fc.boolean();
  return type === 'null' ? fc.constant(null) : generateString(schema);
}

function generateValid(
  schema: JsonSchema,
  name: string,
  context: GeneratorContext,
): fc.Arbitrary<unknown> {
  const component =
    schema.$ref && context.components[schema.$ref.replace('#/components/schemas/', '')];
  if (component) return generateValid(component, name, context);
  const members = schema.anyOf ?? schema.oneOf;
  if (members) return fc.oneof(...members.map((member) => generateValid(member, name, context)));
  if ('const' in schema) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);

  const generated = generateByType(schema, name, context);
  const examples = schema.type === 'array' ? undefined : context.examples[name];
  return examples
    ? fc.oneof({ arbitrary: fc.constantFrom(...examples), weight: VALID_WEIGHT }, generated)
    : generated;
}

/** Generates values that are mostly valid, with a malformed one in any position now and then. */
export function generateValue(
  schema: JsonSchema,
  name: string,
  context: GeneratorContext,
): fc.Arbitrary<unknown> {
  return fc.oneof(
    { arbitrary: generateValid(schema, name, context), weight: VALID_WEIGHT },
    { arbitrary: malformedValues, weight: MALFORMED_WEIGHT },
  );
}
