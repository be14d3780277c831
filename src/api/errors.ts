import { AxiosError } from 'axios';
import { z } from 'zod';

const GATEWAY_STATUSES = [502, 503, 504];
const TIMEOUT_CODES: unknown[] = [AxiosError.ECONNABORTED, AxiosError.ETIMEDOUT];

const codedErrorSchema = z.object({ code: z.string() });
const errorBodySchema = codedErrorSchema.extend({ message: z.string() });

/** A failed API call. `code` is the server's, or one of `network_error`, `timeout` and `unknown`. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: string;
  /** The HTTP status, or `null` when no response arrived. */
  readonly status: number | null;

  constructor(code: string, status: number | null, message: string) {
    super(message);
    this.code = code;
    this.status = status;
  }
}

export function convertAxiosError({ code, message, response }: AxiosError): ApiError {
  if (!response) return new ApiError(TIMEOUT_CODES.includes(code) ? 'timeout' : 'network_error', null, message);
  const body = errorBodySchema.safeParse(response.data).data;
  if (body) return new ApiError(body.code, response.status, body.message);
  return new ApiError(
    GATEWAY_STATUSES.includes(response.status) ? 'network_error' : 'unknown',
    response.status,
    message,
  );
}

/** Returns the `code` of an ApiError, a socket error or a stored refusal, and `unknown` for anything else. */
export function getErrorCode(error: unknown): string {
  return codedErrorSchema.safeParse(error).data?.code ?? 'unknown';
}

/** True when the request did not reach the API or the API did not answer in time. */
export function isConnectionError(error: unknown): boolean {
  return ['network_error', 'timeout'].includes(getErrorCode(error));
}
