import express, { type Express, type Request, type RequestHandler, type Response } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';
import type { Dependencies } from './dependencies.ts';
import { handleError } from './http/errorHandler.ts';
import { ApiError } from './http/errors.ts';
import { routes } from './routes.ts';

const MAX_BODY_SIZE = '32kb';

/** Logs neither headers nor query strings, which hold session tokens and coordinates. */
function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
    serializers: {
      req: (request: Request) => ({ method: request.method, path: request.path }),
      res: (response: Response) => ({ status: response.statusCode }),
      err: (error: Error) => ({
        stack: error.stack,
        cause: error.cause instanceof Error ? error.cause.message : undefined,
      }),
    },
  });
}

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.trustedProxyCount);
  app.set('etag', false);
  app.use(helmet(), createRequestLogger(dependencies.logger), express.json({ limit: MAX_BODY_SIZE }));

  for (const route of routes) {
    app[route.method](route.path, async (request, response) => {
      const body = await route.respond(request, dependencies);
      response.set('Cache-Control', 'no-store');
      if (route.response) response.json(body);
      else response.status(204).end();
    });
  }

  app.use((request) => {
    throw new ApiError('not_found', `no route matches ${request.method} ${request.path}`);
  });
  app.use(handleError);
  return app;
}
