import { accountRoutes } from './account/routes.ts';
import { authRoutes } from './auth/routes.ts';
import { billingRoutes } from './billing/routes.ts';
import { chatRoutes } from './chat/routes.ts';
import { clubRoutes } from './clubs/routes.ts';
import { eventRoutes } from './events/routes.ts';
import { healthRoute } from './http/healthRoute.ts';
import type { Route } from './http/route.ts';
import { inviteRoutes } from './invites/routes.ts';
import { matchingRoutes } from './matching/routes.ts';
import { notificationRoutes } from './notifications/routes.ts';
import { portalRoutes } from './portal/routes.ts';
import { profileRoutes } from './profiles/routes.ts';
import { resultRoutes } from './results/routes.ts';
import { safetyRoutes } from './safety/routes.ts';

export const routes: Route[] = [
  healthRoute,
  ...authRoutes,
  ...profileRoutes,
  ...accountRoutes,
  ...clubRoutes,
  ...matchingRoutes,
  ...inviteRoutes,
  ...safetyRoutes,
  ...chatRoutes,
  ...notificationRoutes,
  ...resultRoutes,
  ...billingRoutes,
  ...portalRoutes,
  ...eventRoutes,
];
