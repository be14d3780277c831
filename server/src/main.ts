import { createServer } from 'node:http';
import { createApp } from './app.ts';
import { loadConfig, serverConfigSchema } from './config.ts';
import { createProductionDependencies } from './productionDependencies.ts';
import { startServer } from './server.ts';
import { registerShutdown } from './shutdown.ts';

const config = loadConfig(serverConfigSchema);
const dependencies = createProductionDependencies(config);
const server = await startServer(createServer(createApp(dependencies)), dependencies, config.PORT);

registerShutdown(dependencies.logger, async () => {
  await server.stop();
  await dependencies.pool.end();
});
