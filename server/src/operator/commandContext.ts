import type { Dependencies } from '../dependencies.ts';

export type CommandContext = Pick<Dependencies, 'pool' | 'clock' | 'logger'>;
