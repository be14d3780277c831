import type { ProfileForm } from '@/lib/profileForm';

export const ONBOARDING_STEPS = [
  { name: 'level', path: '/onboarding', fields: ['displayName', 'level'] },
  { name: 'style', path: '/onboarding/style', fields: ['style', 'side', 'coaching', 'communication'] },
  { name: 'availability', path: '/onboarding/availability', fields: ['availability'] },
  { name: 'clubs', path: '/onboarding/clubs', fields: ['clubs'] },
] as const satisfies { name: string; path: string; fields: (keyof ProfileForm)[] }[];

export type StepIndex = 0 | 1 | 2 | 3;
