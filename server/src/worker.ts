import { loadConfig, serverConfigSchema } from './config.ts';
import { startJobRunner } from './jobs.ts';
import { createProductionDependencies } from './productionDependencies.ts';
import { registerShutdown } from './shutdown.ts';

const dependencies = createProductionDependencies(loadConfig(serverConfigSchema));
const runner = await startJobRunner(dependencies);

registerShutdown(dependencies.logger, async () => {
  await runner.stop();
  await dependencies.pool.end();
});
