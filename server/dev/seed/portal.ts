import type { SeedContext } from './seedContext.ts';

export async function seedPortal(_context: SeedContext): Promise<void> {}
