import type { ReactElement } from 'react';

import { useMe, type Me } from '@/api/me';
import type { Schemas } from '@/api/types';

export type Player = Me & { displayName: string; profile: Schemas['Profile'] };

/** Renders `children` with the onboarded account, and nothing while the session ends. */
export function PlayerView({ children }: { children: (player: Player) => ReactElement }): ReactElement | null {
  const me = useMe().data;
  if (!me?.profile || me.displayName === null) return null;
  return children({ ...me, displayName: me.displayName, profile: me.profile });
}
