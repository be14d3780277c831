import { getCourts } from '../clubs/queries.ts';
import { defineRoute, type Route } from '../http/route.ts';
import { idParamsSchema } from '../http/schemas.ts';
import { runUserTransaction } from '../profiles/userLocks.ts';
import { requireAdminClubId } from './admins.ts';
import { findLatestClubRequest, submitClubRequest } from './clubRequests.ts';
import { replaceCourts } from './courts.ts';
import { getMemberPage, getMemberships } from './memberQueries.ts';
import { addMember, endMembership, setPremiumGrant } from './members.ts';
import { createMembershipCode, findActiveMembershipCode } from './membershipCodes.ts';
import { getPortalOverview } from './overview.ts';
import {
  clubRequestInputSchema,
  clubRequestSchema,
  courtListInputSchema,
  courtListSchema,
  grantSchema,
  latestClubRequestSchema,
  memberPageSchema,
  memberQuerySchema,
  memberSchema,
  membershipCodeSchema,
  membershipListSchema,
  newMemberSchema,
  portalOverviewSchema,
} from './schemas.ts';

const playerRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/club-requests/latest',
    summary: "Get the user's latest partnership request",
    response: latestClubRequestSchema,
    handle: async ({ pool, userId }) => ({ request: await findLatestClubRequest(pool, userId) }),
  }),
  defineRoute({
    method: 'post',
    path: '/club-requests',
    summary: 'Send a partnership request',
    body: clubRequestInputSchema,
    response: clubRequestSchema,
    handle: ({ pool, userId, body, now }) => submitClubRequest(pool, userId, body, now),
  }),
  defineRoute({
    method: 'get',
    path: '/me/memberships',
    summary: "List the user's memberships and unused membership code",
    response: membershipListSchema,
    handle: async ({ pool, userId, now }) => ({
      memberships: await getMemberships(pool, userId),
      activeCode: await findActiveMembershipCode(pool, userId, now),
    }),
  }),
  defineRoute({
    method: 'delete',
    path: '/me/memberships/:id',
    summary: 'Leave the club with this id',
    params: idParamsSchema,
    handle: ({ pool, userId, params }) => endMembership(pool, params.id, userId),
  }),
  defineRoute({
    method: 'post',
    path: '/me/membership-code',
    summary: 'Create a membership code that works once, for 24 hours',
    response: membershipCodeSchema,
    handle: ({ pool, userId, now }) =>
      runUserTransaction(pool, userId, (client) => createMembershipCode(client, userId, now)),
  }),
];

const adminRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/portal',
    summary: "Get the admin's club and its counts",
    response: portalOverviewSchema,
    handle: async ({ pool, userId, now }) => getPortalOverview(pool, await requireAdminClubId(pool, userId), now),
  }),
  defineRoute({
    method: 'get',
    path: '/portal/members',
    summary: "List or search the club's members by first name",
    query: memberQuerySchema,
    response: memberPageSchema,
    handle: async ({ pool, userId, query }) => getMemberPage(pool, await requireAdminClubId(pool, userId), query),
  }),
  defineRoute({
    method: 'post',
    path: '/portal/members',
    summary: 'Add the owner of a membership code',
    body: newMemberSchema,
    response: memberSchema,
    handle: async ({ pool, userId, body, now }) =>
      addMember(pool, await requireAdminClubId(pool, userId), body.code, now),
  }),
  defineRoute({
    method: 'patch',
    path: '/portal/members/:id',
    summary: "Start or end a member's Premium grant",
    params: idParamsSchema,
    body: grantSchema,
    response: memberSchema,
    handle: async ({ pool, userId, params, body }) =>
      setPremiumGrant(pool, await requireAdminClubId(pool, userId), params.id, body.premiumGranted),
  }),
  defineRoute({
    method: 'delete',
    path: '/portal/members/:id',
    summary: 'Remove a member',
    params: idParamsSchema,
    handle: async ({ pool, userId, params }) => endMembership(pool, await requireAdminClubId(pool, userId), params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/portal/courts',
    summary: "List the club's courts",
    response: courtListSchema,
    handle: async ({ pool, userId }) => ({ courts: await getCourts(pool, await requireAdminClubId(pool, userId)) }),
  }),
  defineRoute({
    method: 'put',
    path: '/portal/courts',
    summary: "Replace the club's courts",
    body: courtListInputSchema,
    response: courtListSchema,
    handle: async ({ pool, userId, body }) => ({
      courts: await replaceCourts(pool, await requireAdminClubId(pool, userId), body.courts),
    }),
  }),
];

export const portalRoutes: Route[] = [...playerRoutes, ...adminRoutes];
