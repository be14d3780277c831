import type { SeedContext } from './seedContext.ts';

export async function seedInvites(_context: SeedContext): Promise<void> {}
