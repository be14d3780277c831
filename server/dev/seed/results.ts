import type { SeedContext } from './seedContext.ts';

export async function seedResults(_context: SeedContext): Promise<void> {}
