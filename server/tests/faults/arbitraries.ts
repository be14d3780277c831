import fc from 'fast-check';
import { resolveSchema } from '../http/support.ts';

const MALFORMED_STRINGS = [
  '',
  ' ',
  'a\u0000b',
  'a\uD800b',
  '\uDFFF',
  '__proto__',
  'constructor',
  "'; --",
  '%_\\',
  '-1',
  '1e400',
  '99999999999999999999',
  '0000-01-01',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-23:59',
  '2027-02-30T25:61:00Z',
  'x'.repeat(3_000),
];
const MALFORMED_NUMBERS = [-1, 0, 0.5, 5e-324, 2 ** 15, 2 ** 31, 2 ** 53, -(2 ** 53), 1e308];
const DEEP_ARRAY = JSON.parse('['.repeat(1_000) + ']'.repeat(1_000));

const malformedValue = fc.oneof(
  fc.constantFrom(...MALFORMED_STRINGS),
  fc.constantFrom(...MALFORMED_NUMBERS),
  fc.constantFrom(null, undefined, true, [], {}, [null], { toString: 1 }, DEEP_ARRAY, Array(2_000).fill(0)),
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 }),
);

function createPlausibleString({ format }, knownIds: string[]) {
  if (format === 'uuid') return fc.constantFrom(...knownIds);
  if (format === 'date-time') return fc.constantFrom('2027-03-04T18:30:00Z', '2027-03-04T20:00:00Z');
  return fc.constantFrom('Ana', 'Europe/Madrid', 'ana@example.com', '123456', '2027-03-08', '1-eve');
}

function createPlausibleValue(schema, knownIds: string[]) {
  const createChild = (childSchema) => createFuzzedValue(childSchema, knownIds);
  const variants = schema.anyOf ?? schema.oneOf;
  if (variants) return fc.oneof(...variants.map(createChild));
  if (schema.enum || schema.const) return fc.constantFrom(...(schema.enum ?? [schema.const]));

  switch (schema.type) {
    case 'object': {
      const fields = Object.entries(schema.properties).map(([name, field]) => [name, createChild(field)]);
      return fc.record(Object.fromEntries(fields), { requiredKeys: schema.required ?? [] });
    }
    case 'array':
      return fc.array(createChild(schema.items), { minLength: 1, maxLength: 2 });
    case 'integer':
    case 'number':
      return fc.constantFrom(1, 3, 6, 40, schema.minimum ?? 0, schema.maximum ?? 0);
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    default:
      return createPlausibleString(schema, knownIds);
  }
}

/**
 * Generates values that mostly fit a JSON schema, with a malformed value at random depths, so that many of them
 * pass the first checks and reach the SQL. Ids are drawn from `knownIds`.
 */
export function createFuzzedValue(schema, knownIds: string[]) {
  return fc.oneof(
    { weight: 4, arbitrary: createPlausibleValue(resolveSchema(schema), knownIds) },
    { weight: 1, arbitrary: malformedValue },
  );
}
