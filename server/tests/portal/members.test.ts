import { describe, expect, it } from 'vitest';
import { createTestUser } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';
import { createMembershipCode, createTestAdmin, joinClub } from './support.ts';

const server = await startTestServer();

const addMember = (admin, code) => admin.api.post('/portal/members').send({ code });

async function getPlan(user) {
  const { plan, premiumSource } = (await user.api.get('/me')).body;
  return { plan, premiumSource };
}

async function getMemberNames(admin, query = {}) {
  const { body } = await admin.api.get('/portal/members').query(query);
  return body.members.map(({ firstName }) => firstName);
}

async function createAdminWithMembers(displayNames: string[]) {
  const admin = await createTestAdmin(server);
  for (const displayName of displayNames) await joinClub(admin, await createTestUser(server, { displayName }));
  return admin;
}

describe('membership codes', () => {
  it('adds the owner of the code and shows only a first name and a level', async () => {
    const admin = await createTestAdmin(server);
    const player = await createTestUser(server);

    const { body } = await addMember(admin, await createMembershipCode(player));

    expect(body).toEqual({
      id: player.id,
      firstName: 'Ana',
      level: 'C',
      premiumGranted: false,
      joinedAt: '2027-03-01T09:00:00.000Z',
    });
  });

  it('works once when two clubs enter it at the same time', async () => {
    const admins = [await createTestAdmin(server), await createTestAdmin(server)];
    const code = await createMembershipCode(await createTestUser(server));

    const responses = await Promise.all(admins.map((admin) => addMember(admin, code)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });

  it.each(['k0m1-7xyz', ' K0M1 7XYZ ', 'K0M1–7XYZ', 'KOMI-7XYZ', 'koml7xyz'])(
    'reads "%s" as K0M17XYZ',
    async (code) => {
      const admin = await createTestAdmin(server);
      await createMembershipCode(await createTestUser(server));
      await server.pool.query("UPDATE membership_codes SET code = 'K0M17XYZ'");

      expect((await addMember(admin, code)).status).toBe(200);
    },
  );

  it.each([
    [{ hours: 23, minutes: 59 }, 200],
    [{ hours: 24 }, 400],
  ])('after %j answers %i', async (duration, status) => {
    const admin = await createTestAdmin(server);
    const code = await createMembershipCode(await createTestUser(server));
    server.clock.advanceTime(duration);

    expect((await addMember(admin, code)).status).toBe(status);
  });

  it('stops working when the player creates another', async () => {
    const admin = await createTestAdmin(server);
    const player = await createTestUser(server);
    const firstCode = await createMembershipCode(player);
    await createMembershipCode(player);

    expect((await addMember(admin, firstCode)).body.code).toBe('membership_code_invalid');
  });

  it('stays usable after a club refuses it for an existing member', async () => {
    const admin = await createTestAdmin(server);
    const player = await joinClub(admin, await createTestUser(server));
    const code = await createMembershipCode(player);

    const { body } = await addMember(admin, code);

    expect(body.code).toBe('already_member');
    expect((await player.api.get('/me/memberships')).body.activeCode.code).toBe(code);
  });

  it('refuses even a right code after 20 wrong ones', async () => {
    const admin = await createTestAdmin(server);
    const code = await createMembershipCode(await createTestUser(server));
    for (let index = 0; index < 20; index += 1) await addMember(admin, `WRONG${index}`).expect(400);

    expect((await addMember(admin, code)).body.code).toBe('rate_limited');
  });
});

describe('GET /portal/members', () => {
  it('sorts by first name, ignoring case and accents', async () => {
    const admin = await createAdminWithMembers(['Zoe Ruiz', 'Álvaro Paz', 'bruno Gil']);

    expect(await getMemberNames(admin)).toEqual(['Álvaro', 'bruno', 'Zoe']);
  });

  it.each([
    [' INES ', ['Inés']],
    ['luc', ['Lucía']],
    ['Roca', []],
  ])('finds %j among first names only', async (q, expectedNames) => {
    const admin = await createAdminWithMembers(['Inés Roca', 'Lucía Ferrer']);

    expect(await getMemberNames(admin, { q })).toEqual(expectedNames);
  });

  it('returns each of 52 members with one name once across two pages', async () => {
    const admin = await createAdminWithMembers(Array(52).fill('Ana García'));

    const firstPage = (await admin.api.get('/portal/members')).body;
    const secondPage = (await admin.api.get('/portal/members').query({ cursor: firstPage.nextCursor })).body;

    expect(new Set([...firstPage.members, ...secondPage.members].map(({ id }) => id)).size).toBe(52);
    expect(secondPage).toMatchObject({ members: { length: 2 }, nextCursor: null });
  });
});

describe('Premium grants', () => {
  it('makes the member premium with source club', async () => {
    const member = await joinClub(await createTestAdmin(server), await createTestUser(server), true);

    expect(await getPlan(member)).toEqual({ plan: 'premium', premiumSource: 'club' });
  });

  it.each([
    [
      'the admin turns it off',
      (admin, member) => admin.api.patch(`/portal/members/${member.id}`).send({ premiumGranted: false }),
    ],
    ['the admin removes the member', (admin, member) => admin.api.delete(`/portal/members/${member.id}`)],
    ['the member leaves', (admin, member) => member.api.delete(`/me/memberships/${admin.clubId}`)],
  ])('ends when %s', async (_cause, endGrant) => {
    const admin = await createTestAdmin(server);
    const member = await joinClub(admin, await createTestUser(server), true);

    await endGrant(admin, member);

    expect(await getPlan(member)).toEqual({ plan: 'free', premiumSource: 'none' });
  });

  it('keeps a store subscription after removal', async () => {
    const admin = await createTestAdmin(server);
    const member = await joinClub(admin, await createTestUser(server, { isPremium: true }), true);

    await admin.api.delete(`/portal/members/${member.id}`).expect(204);

    expect(await getPlan(member)).toEqual({ plan: 'premium', premiumSource: 'store' });
  });

  it("keeps another club's grant after removal", async () => {
    const admin = await createTestAdmin(server);
    const member = await joinClub(admin, await createTestUser(server), true);
    await joinClub(await createTestAdmin(server), member, true);

    await admin.api.delete(`/portal/members/${member.id}`).expect(204);

    expect(await getPlan(member)).toEqual({ plan: 'premium', premiumSource: 'club' });
  });

  it('is refused for a player who only prefers the club', async () => {
    const admin = await createTestAdmin(server);
    const player = await createTestUser(server, { clubIds: [admin.clubId] });

    const { status } = await admin.api.patch(`/portal/members/${player.id}`).send({ premiumGranted: true });

    expect(status).toBe(404);
  });
});

describe('GET /me/memberships', () => {
  it('lists the club with its grant, and no code once it is used', async () => {
    const admin = await createTestAdmin(server, { name: 'Los Olmos' });
    const member = await joinClub(admin, await createTestUser(server), true);

    const { body } = await member.api.get('/me/memberships');

    expect(body).toMatchObject({
      memberships: [{ club: { id: admin.clubId, name: 'Los Olmos' }, premiumGranted: true }],
      activeCode: null,
    });
  });
});
