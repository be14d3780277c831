import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createActiveAccount } from '../account/support.ts';
import { OPERATIONS } from '../http/support.ts';
import { startTestServer } from '../support/testServer.ts';
import { connectSocket } from '../support/testSocket.ts';
import { createFuzzedValue } from './arbitraries.ts';

const server = await startTestServer();
const PROPERTY_OPTIONS = { seed: 8, numRuns: 100, endOnFailure: true };

/** The caller is a Premium club admin, so that no route refuses them before it reads their input. */
async function createCaller() {
  const { user, partner, admin, inviteId, pendingInviteId, chatId, eventId } = await createActiveAccount(server);
  await server.pool.query('UPDATE users SET admin_club_id = $1 WHERE id = $2', [admin.clubId, user.id]);
  return { user, chatId, knownIds: [user.id, partner.id, admin.clubId, inviteId, pendingInviteId, chatId, eventId] };
}

function encodeParameter(value: unknown) {
  const text = typeof value === 'string' ? value : String(JSON.stringify(value));
  // A lone surrogate has no percent-encoding, so its invalid UTF-8 bytes are sent instead.
  return text.isWellFormed() ? encodeURIComponent(text.slice(0, 1_000)) : '%ED%A0%80';
}

function createFuzzedUrl({ path, parameters }, knownIds: string[]) {
  const fields = parameters.map(({ name, schema }) => [name, createFuzzedValue(schema, knownIds).map(encodeParameter)]);
  const requiredKeys = parameters.filter(({ required }) => required).map(({ name }) => name);
  return fc.record(Object.fromEntries(fields), { requiredKeys }).map((values) => {
    const queryPairs = Object.entries(values).filter(([name]) => !path.includes(`{${name}}`));
    return `${path.replace(/\{(\w+)\}/g, (_match, name) => values[name])}?${queryPairs.map((pair) => pair.join('=')).join('&')}`;
  });
}

function expectSuccessOrClearError({ status, body }) {
  expect(status).toBeLessThan(500);
  if (status >= 400) expect(body).toMatchObject({ code: expect.any(String), message: expect.any(String) });
}

describe('malformed HTTP input', () => {
  it.each(OPERATIONS.filter(({ parameters, bodySchema }) => parameters.length > 0 || bodySchema))(
    '$name never answers with a server error',
    async (operation) => {
      const { user, knownIds } = await createCaller();
      const body = operation.bodySchema ? createFuzzedValue(operation.bodySchema, knownIds) : fc.constant(undefined);

      await fc.assert(
        fc.asyncProperty(createFuzzedUrl(operation, knownIds), body, async (url, value) => {
          expectSuccessOrClearError(await user.api[operation.method](url).type('json').send(JSON.stringify(value)));
        }),
        PROPERTY_OPTIONS,
      );
    },
  );

  it.each([
    ['15,000 levels of nesting', '['.repeat(15_000) + ']'.repeat(15_000), 400],
    ['a number beyond the float range', '{"homeLat":1e999,"homeLon":0}', 400],
    ['60 KB of text', JSON.stringify({ homeLat: 'x'.repeat(60_000) }), 413],
  ])('refuses a body with %s', async (_description, text, expectedStatus) => {
    const { user } = await createCaller();

    const response = await user.api.put('/me/location').type('json').send(text);

    expect(response.status).toBe(expectedStatus);
  });
});

describe('malformed socket frames', () => {
  it('are each answered, and never with internal_error', async () => {
    const { user, chatId } = await createCaller();
    const { socket } = await connectSocket(server, user);
    const frame = createFuzzedValue({ $ref: '#/components/schemas/ClientFrame' }, [chatId, user.id]);
    const payload = fc.oneof(
      frame.map((value) => String(JSON.stringify(value))),
      fc.string(),
      fc.uint8Array(),
    );

    await fc.assert(
      fc.asyncProperty(payload, async (data) => {
        const answer = new Promise((resolve) => socket.once('message', (text) => resolve(JSON.parse(String(text)))));
        socket.send(data);
        expect(await answer).not.toMatchObject({ code: 'internal_error' });
      }),
      PROPERTY_OPTIONS,
    );
  });
});
