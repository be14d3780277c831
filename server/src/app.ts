import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './dependencies.ts';
import { handleError } from './http/errorHandler.ts';
import { ApiError } from './http/errors.ts';
import { createRequestLogger } from './http/requestLogger.ts';
import { routes } from './routes.ts';

const MAX_BODY_SIZE = '32kb';

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.trustedProxyCount);
  app.set('etag', false);
  app.disable('x-powered-by');
  // The API serves only JSON to native clients, so helmet's headers for documents do not apply.
  app.use(helmet.strictTransportSecurity(), helmet.xContentTypeOptions());
  app.use(createRequestLogger(dependencies.logger), express.json({ limit: MAX_BODY_SIZE }));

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
