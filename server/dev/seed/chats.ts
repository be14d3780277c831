import type { SeedContext } from './seedContext.ts';

export async function seedChats(_context: SeedContext): Promise<void> {}
