import type { TaskList } from 'graphile-worker';
import type { Dependencies } from '../dependencies.ts';

export function createMatchingTasks(_dependencies: Dependencies): TaskList {
  return {};
}
