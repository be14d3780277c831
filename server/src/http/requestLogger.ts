import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

function describeError(error: unknown): { stack?: string; cause?: string } | undefined {
  if (!(error instanceof Error)) return undefined;
  return { stack: error.stack, cause: error.cause instanceof Error ? error.cause.message : undefined };
}

/** Logs one line per request, with neither headers nor query strings, which hold session tokens and coordinates. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('close', () => {
      const entry = {
        req: { method: request.method, path: request.path },
        res: { status: response.statusCode },
        responseTime: Math.round(performance.now() - startTime),
        error: describeError(response.locals.error),
      };
      logger[response.statusCode >= 500 ? 'error' : 'info'](
        entry,
        response.writableEnded ? 'request completed' : 'request aborted',
      );
    });
    next();
  };
}
