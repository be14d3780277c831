import type { NextFunction, Request, Response } from 'express';
import { isTransientDatabaseError } from '../db/transientErrors.ts';
import { ApiError, ERROR_STATUSES } from './errors.ts';

export function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isTransientDatabaseError(error)) {
    return new ApiError('service_unavailable', 'the database is unavailable: retry the request');
  }
  // Express and its body parser give a 4xx status to errors that the request caused.
  if (error instanceof Error && 'status' in error && Number(error.status) < 500) {
    return new ApiError(error.status === 413 ? 'payload_too_large' : 'invalid_request', error.message);
  }
  return new ApiError('internal_error', 'unexpected server error');
}

export function handleError(error: unknown, _request: Request, response: Response, _next: NextFunction): void {
  const { code, message, fields } = convertToApiError(error);
  const status = ERROR_STATUSES[code];
  if (status >= 500) response.locals.error = error;
  response.status(status).json({ code, message, fields });
}
