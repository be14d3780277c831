import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.ts';
import { getComponentName, OPERATIONS, resolveSchema } from './support.ts';

const server = await startTestServer();

const PUBLIC_OPERATIONS = ['GET /health', 'POST /auth/email/code', 'POST /auth/email/verify', 'POST /auth/apple'];
// `Me` is the signed-in user's own data, and a club's location is public.
const COMPONENTS_WITHOUT_OTHER_USERS = ['Me', 'Club', 'ClubSearchResult'];
const PRIVATE_FIELD_PATTERN =
  /email|phone|gender|womenOnly|^(home)?(lat|lon|lng)(g?itude)?$|coordinate|^availability$/i;

function collectFieldNames(schemaOrReference): string[] {
  if (COMPONENTS_WITHOUT_OTHER_USERS.includes(getComponentName(schemaOrReference))) return [];
  const { properties = {}, items = [], anyOf = [], oneOf = [], allOf = [] } = resolveSchema(schemaOrReference);
  const nestedSchemas = [Object.values(properties), items, anyOf, oneOf, allOf].flat();
  return [...Object.keys(properties), ...nestedSchemas.flatMap(collectFieldNames)];
}

describe('the routes in openapi.json', () => {
  it.each([
    ...OPERATIONS.filter(({ responseSchema }) => responseSchema),
    { name: 'a socket frame', responseSchema: { $ref: '#/components/schemas/ServerFrame' } },
  ])('$name has no private field of another user', ({ responseSchema }) => {
    expect(collectFieldNames(responseSchema).filter((name) => PRIVATE_FIELD_PATTERN.test(name))).toEqual([]);
  });

  it.each(OPERATIONS.filter(({ name }) => !PUBLIC_OPERATIONS.includes(name)))(
    '$name answers 401 without a session',
    async ({ method, path }) => {
      const response = await server.api[method](path.replace(/\{\w+\}/g, randomUUID()));

      expect(response.status).toBe(401);
    },
  );
});
