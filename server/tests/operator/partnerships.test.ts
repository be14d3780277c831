import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestAdmin, joinClub } from '../portal/support.ts';
import { createTestUser } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';
import { runOperator } from './support.ts';

const server = await startTestServer();
const REQUEST = { clubName: 'Pádel Norte', city: 'Madrid', message: 'I run it.' };

async function createRequest(overrides = {}) {
  const user = await createTestUser(server);
  const { body } = await user.api.post('/club-requests').send({ ...REQUEST, ...overrides });
  return { user, requestId: body.id };
}

const getMe = async (user) => (await user.api.get('/me')).body;
const getRequestStatus = async (user) => (await user.api.get('/club-requests/latest')).body.request.status;

describe('list-requests', () => {
  it("prints the request with the requester's email, and its message on one line", async () => {
    const { user, requestId } = await createRequest({ message: 'I run it.\nstatus   approved' });

    const { output } = await runOperator(server, 'list-requests');

    expect(output.split('\n')).toEqual([
      `request  ${requestId}`,
      'created  2027-03-01T09:00:00.000Z',
      'status   new',
      `user     ${user.id} Ana García <${user.email}>`,
      'club     Pádel Norte',
      'city     Madrid',
      'message  I run it.\\nstatus   approved',
      '',
    ]);
  });

  it.each([
    [[], 'No requests.'],
    [['--all'], 'status   rejected'],
  ])('with options %j shows "%s" after a rejection', async (options, expectedText) => {
    await runOperator(server, 'reject-request', (await createRequest()).requestId);

    expect((await runOperator(server, 'list-requests', ...options)).output).toContain(expectedText);
  });
});

describe('find-clubs', () => {
  it('prints the id of a club typed without accents', async () => {
    const { clubId } = await createTestUser(server);

    expect((await runOperator(server, 'find-clubs', 'padel', 'norte')).output).toContain(clubId);
  });
});

describe('approve-request', () => {
  it('makes the club a partner and the requester its admin', async () => {
    const { user, requestId } = await createRequest();

    await runOperator(server, 'approve-request', requestId, user.clubId);

    expect(await getMe(user)).toMatchObject({
      role: 'clubAdmin',
      adminClubId: user.clubId,
      profile: { clubs: [{ isPartner: true }] },
    });
    expect(await getRequestStatus(user)).toBe('approved');
  });

  it('fails for an unknown club and leaves the request new', async () => {
    const { user, requestId } = await createRequest();

    const result = await runOperator(server, 'approve-request', requestId, randomUUID());

    expect(result).toMatchObject({ exitCode: 1, errorOutput: expect.stringContaining('no club has the id') });
    expect(await getRequestStatus(user)).toBe('new');
  });

  it('fails for a rejected request', async () => {
    const { user, requestId } = await createRequest();
    await runOperator(server, 'reject-request', requestId);

    const { exitCode } = await runOperator(server, 'approve-request', requestId, user.clubId);

    expect([exitCode, (await getMe(user)).role]).toEqual([1, 'player']);
  });
});

describe('reject-request', () => {
  it('lets the player send another request', async () => {
    const { user, requestId } = await createRequest();
    await runOperator(server, 'reject-request', requestId);

    await user.api.post('/club-requests').send(REQUEST);

    expect(await getRequestStatus(user)).toBe('new');
  });
});

describe('admin roles', () => {
  it('lists each admin with their club', async () => {
    const admin = await createTestAdmin(server, { name: 'Los Olmos' });

    const { output } = await runOperator(server, 'list-admins');

    expect(output).toBe(`club   ${admin.clubId} Los Olmos\nadmin  ${admin.id} Carmen Vidal <${admin.email}>\n`);
  });

  it('closes the portal to a revoked admin, named by an email in upper case', async () => {
    const admin = await createTestAdmin(server);

    await runOperator(server, 'revoke-admin', admin.email.toUpperCase());

    expect((await admin.api.get('/portal')).status).toBe(403);
  });

  it('ends the roles and grants of one club with its partnership', async () => {
    const [admin, otherAdmin] = [await createTestAdmin(server), await createTestAdmin(server)];
    const member = await joinClub(admin, await createTestUser(server), true);
    const otherMember = await joinClub(otherAdmin, await createTestUser(server), true);

    await runOperator(server, 'end-partnership', admin.clubId);

    expect(await Promise.all([admin, member, otherAdmin, otherMember].map(getMe))).toMatchObject([
      { role: 'player' },
      { plan: 'free' },
      { role: 'clubAdmin' },
      { plan: 'premium' },
    ]);
  });
});
