import { describe, expect, it } from 'vitest';
import { createTestInvite, createTestUser, createTestUsers, DEFAULT_PROFILE } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';
import { getStatus, postInvite } from './support.ts';

const server = await startTestServer();

function enableWomenOnly(user) {
  const profile = { ...DEFAULT_PROFILE, clubIds: [user.clubId], gender: 'woman', isWomenOnly: true };
  return user.api.put('/me/profile').send(profile).expect(200);
}

function pauseMatching(user) {
  return user.api.put('/me/pause').send({ until: null }).expect(200);
}

// Each function hides `partner` from `viewer`.
const HIDING_STEPS = {
  'is women-only': (partner) => enableWomenOnly(partner),
  'is not a woman while the viewer is women-only': (_, viewer) => enableWomenOnly(viewer),
  'has paused': (partner) => pauseMatching(partner),
  'has blocked the viewer': (partner, viewer) => partner.api.put(`/blocks/${viewer.id}`).expect(204),
  'is suspended': (partner) =>
    server.pool.query(`UPDATE users SET suspended_at = '2027-03-01' WHERE id = $1`, [partner.id]),
  'has deleted their account': (partner) => partner.api.delete('/me').expect(204),
};

describe.each(Object.entries(HIDING_STEPS))('a partner who %s', (_, hidePartner) => {
  it('is unavailable to invite, even as a past partner', async () => {
    const [viewer, partner] = await createTestUsers(server, 2);
    await createTestInvite(server, viewer, partner, { status: 'completed', slotStart: new Date('2027-02-01') });
    await hidePartner(partner, viewer);

    const responses = [
      await viewer.api.get(`/partners/${partner.id}/invite-options`),
      await postInvite(viewer, partner),
    ];

    expect(responses.map(({ body }) => body.code)).toEqual(['partner_unavailable', 'partner_unavailable']);
  });

  it('cannot be blocked or reported by a stranger', async () => {
    const [viewer, partner] = await createTestUsers(server, 2);
    await hidePartner(partner, viewer);

    const responses = [
      await viewer.api.put(`/blocks/${partner.id}`),
      await viewer.api.post('/reports').send({ reportedId: partner.id, reason: 'spam' }),
    ];

    expect(responses.map(({ body }) => body.code)).toEqual(['partner_unavailable', 'partner_unavailable']);
  });

  it('has no score on an earlier invite, in the list or alone', async () => {
    const [viewer, partner] = await createTestUsers(server, 2);
    const { inviteId } = await createTestInvite(server, partner, viewer);
    await hidePartner(partner, viewer);

    const invite = (await viewer.api.get(`/invites/${inviteId}`)).body;
    const { invites } = (await viewer.api.get('/invites?direction=incoming')).body;

    expect([invite.compatibility, invites[0].compatibility]).toEqual([null, null]);
  });

  it('gets no match from an earlier invite', async () => {
    const [viewer, partner] = await createTestUsers(server, 2);
    const { inviteId } = await createTestInvite(server, partner, viewer);
    await hidePartner(partner, viewer);

    const { body } = await viewer.api.post(`/invites/${inviteId}/accept`);

    expect(['partner_unavailable', 'invite_not_open']).toContain(body.code);
  });
});

describe('women-only and paused matching', () => {
  it.each([enableWomenOnly, pauseMatching])('keeps an accepted match after %o', async (hidePartner) => {
    const [viewer, partner] = await createTestUsers(server, 2);
    await createTestInvite(server, viewer, partner, { status: 'accepted' });

    await hidePartner(partner);

    const { nextMatch } = (await viewer.api.get('/invites/summary')).body;
    expect(nextMatch).toMatchObject({ status: 'accepted', partner: { firstName: 'Ana' } });
  });

  it('lets a woman invite a women-only player', async () => {
    const sender = await createTestUser(server, { gender: 'woman' });
    const recipient = await createTestUser(server, { gender: 'woman', isWomenOnly: true });

    expect((await postInvite(sender, recipient)).body.status).toBe('pending');
  });

  it.each([
    ['man', 'cancelled'],
    ['woman', 'pending'],
  ] as const)('leaves the pending invite of a %s %s when women-only is turned on', async (gender, expectedStatus) => {
    const [sender, recipient] = [await createTestUser(server, { gender }), await createTestUser(server)];
    const { inviteId } = await createTestInvite(server, sender, recipient);

    await enableWomenOnly(recipient);

    expect(await getStatus(sender, inviteId)).toBe(expectedStatus);
  });

  it('refuses an invite from a paused sender', async () => {
    const [sender, recipient] = await createTestUsers(server, 2);
    await pauseMatching(sender);

    expect((await postInvite(sender, recipient)).body.code).toBe('matching_paused');
  });
});

describe('a deleted partner', () => {
  it('has no name on the cancelled match', async () => {
    const [viewer, partner] = await createTestUsers(server, 2);
    const { inviteId } = await createTestInvite(server, viewer, partner, { status: 'accepted' });

    await partner.api.delete('/me').expect(204);

    expect((await viewer.api.get(`/invites/${inviteId}`)).body).toMatchObject({ status: 'cancelled', partner: null });
  });
});
