import { authErrorStatuses } from '../auth/errorStatuses.ts';
import { billingErrorStatuses } from '../billing/errorStatuses.ts';
import { chatErrorStatuses } from '../chat/errorStatuses.ts';
import { clubErrorStatuses } from '../clubs/errorStatuses.ts';
import { eventErrorStatuses } from '../events/errorStatuses.ts';
import { inviteErrorStatuses } from '../invites/errorStatuses.ts';
import { notificationErrorStatuses } from '../notifications/errorStatuses.ts';
import { portalErrorStatuses } from '../portal/errorStatuses.ts';
import { resultErrorStatuses } from '../results/errorStatuses.ts';

/** Every error code of the API, with its HTTP status. Clients branch on the code. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  unauthorized: 401,
  forbidden: 403,
  premium_required: 403,
  not_found: 404,
  profile_required: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
  ...authErrorStatuses,
  ...clubErrorStatuses,
  ...inviteErrorStatuses,
  ...chatErrorStatuses,
  ...notificationErrorStatuses,
  ...resultErrorStatuses,
  ...billingErrorStatuses,
  ...portalErrorStatuses,
  ...eventErrorStatuses,
} as const;

type ErrorCode = keyof typeof ERROR_STATUSES;

interface InvalidField {
  /** The location in the request, such as `sets.1.us`. */
  path: string;
  message: string;
}

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly fields?: InvalidField[],
  ) {
    super(message);
  }
}

export function createInvalidFieldError(path: string, message: string): ApiError {
  return new ApiError('invalid_request', `${path}: ${message}`, [{ path, message }]);
}
