import type { ReactElement } from 'react';

import { invalidateResources } from '@/api/queryClient';
import { MembershipsSection } from '@/components/portal/MembershipsSection';
import { GameSection } from '@/components/profile/GameSection';
import { LevelCard } from '@/components/profile/LevelCard';
import { PausedCard } from '@/components/profile/PausedCard';
import { PauseRow } from '@/components/profile/PauseRow';
import { PlanSection } from '@/components/profile/PlanSection';
import { PlayerView } from '@/components/profile/PlayerView';
import { ProfileHero } from '@/components/profile/ProfileHero';
import { Screen } from '@/components/ui';

export default function ProfileScreen(): ReactElement {
  return (
    <PlayerView>
      {(player) => (
        <Screen hero={<ProfileHero player={player} />} onRefresh={() => invalidateResources('me', 'portal')}>
          <PausedCard />
          <LevelCard profile={player.profile} />
          <GameSection player={player} />
          <PauseRow isPaused={player.profile.pause !== null} />
          <PlanSection premiumSource={player.premiumSource} />
          <MembershipsSection />
        </Screen>
      )}
    </PlayerView>
  );
}
