import { createServer, type IncomingMessage } from 'node:http';
import cors from 'cors';
import express from 'express';
import { createApp } from '../src/app.ts';
import { startServer } from '../src/server.ts';
import { registerShutdown } from '../src/shutdown.ts';
import { devConfig } from './config.ts';
import { DEV_DATABASE_URL, prepareDatabase } from './databases.ts';
import { createDevDependencies } from './dependencies.ts';
import { createDevRouter } from './devRoutes.ts';
import { seedDatabase } from './seed/seedDatabase.ts';
import { startSmtpInbox } from './smtpInbox.ts';

/** A browser cannot set headers on a WebSocket handshake, so the preview sends its token as the subprotocol. */
function copySubprotocolToBearerHeader({ headers }: IncomingMessage): void {
  const token = headers['sec-websocket-protocol'];
  if (token) headers.authorization = `Bearer ${token}`;
}

await prepareDatabase(new URL(DEV_DATABASE_URL).pathname.slice(1));
const dependencies = await createDevDependencies();
if (devConfig.DEV_SEED === 'on') {
  await seedDatabase(dependencies.pool, devConfig.DEV_CITY_CENTER, dependencies.clock.now());
}

const inbox = await startSmtpInbox(devConfig.SMTP_PORT);
const app = express()
  .use(cors({ maxAge: 600 }))
  .use('/dev', createDevRouter(dependencies, inbox))
  .use(createApp(dependencies));
const httpServer = createServer(app).on('upgrade', copySubprotocolToBearerHeader);
const server = await startServer(httpServer, dependencies, devConfig.PORT);
console.log(`API ready on http://localhost:${server.port}`);

registerShutdown(dependencies.logger, async () => {
  await server.stop();
  await dependencies.pool.end();
});
