import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useResolution } from '@/api/exclusions';
import { ExclusionTabs } from '@/components/resolution/ExclusionTabs';
import { ResolutionSkeleton } from '@/components/resolution/ResolutionSkeleton';
import { ResolutionSummary } from '@/components/resolution/ResolutionSummary';
import { ScoringLink } from '@/components/resolution/ScoringLink';
import { TipsCard } from '@/components/resolution/TipsCard';
import { QueryView, Screen } from '@/components/ui';

export default function ResolutionScreen(): ReactElement {
  const { t } = useTranslation('resolution');
  const query = useResolution();

  return (
    <Screen title={t('title')} subtitle={t('subtitle')} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<ResolutionSkeleton />}>
        {(resolution) => (
          <>
            <TipsCard resolution={resolution} />
            {resolution.nearbyCount > 0 && (
              <>
                <ResolutionSummary resolution={resolution} />
                <ExclusionTabs resolution={resolution} />
              </>
            )}
            <ScoringLink />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
