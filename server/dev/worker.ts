import { startJobRunner } from '../src/jobs.ts';
import { registerShutdown } from '../src/shutdown.ts';
import { createDevDependencies } from './dependencies.ts';

const dependencies = await createDevDependencies();
const runner = await startJobRunner(dependencies);
console.log('Worker ready');

registerShutdown(dependencies.logger, async () => {
  await runner.stop();
  await dependencies.pool.end();
});
