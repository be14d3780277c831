import type { ReactElement } from 'react';

import { isConnectionError } from '@/api/errors';
import { useMe } from '@/api/me';
import { invalidateResources } from '@/api/queryClient';
import { useSuggestions } from '@/api/suggestions';
import { FilterBar } from '@/components/filters/FilterBar';
import { PausedCard } from '@/components/profile/PausedCard';
import { NoSuggestions } from '@/components/today/NoSuggestions';
import { Shortcuts } from '@/components/today/Shortcuts';
import { SuggestionCard } from '@/components/today/SuggestionCard';
import { SuggestionsFooter } from '@/components/today/SuggestionsFooter';
import { SuggestionsHeading } from '@/components/today/SuggestionsHeading';
import { TodayHeader } from '@/components/today/TodayHeader';
import { TodayHero } from '@/components/today/TodayHero';
import { useInviteOptionsPrefetch } from '@/components/today/useInviteOptionsPrefetch';
import { ErrorNotice, PagedList, RiseIn, Screen, SkeletonCards, Stack } from '@/components/ui';

function refreshToday(): Promise<void> {
  return invalidateResources('me', 'suggestions', 'invites', 'results');
}

export default function TodayScreen(): ReactElement {
  const me = useMe().data;
  const query = useSuggestions();
  const suggestions = query.data?.suggestions ?? [];
  // The list itself reports an error without data, and the Offline banner a connection error.
  const refreshError = query.data && !isConnectionError(query.error) ? query.error : null;
  const header = me ? <TodayHeader me={me} /> : null;
  useInviteOptionsPrefetch(query.data?.suggestions);

  if (me?.profile?.pause) {
    return (
      <Screen header={header} onRefresh={refreshToday}>
        <TodayHero />
        <Shortcuts />
        <PausedCard />
      </Screen>
    );
  }
  return (
    <Screen header={header} body="list">
      <PagedList
        query={query}
        items={suggestions}
        getKey={({ partner }) => partner.id}
        renderItem={(suggestion, index) => (
          <RiseIn index={index}>
            <SuggestionCard suggestion={suggestion} />
          </RiseIn>
        )}
        header={
          <>
            <TodayHero />
            <Shortcuts />
            <Stack gap="xs">
              <SuggestionsHeading />
              <FilterBar />
            </Stack>
            <ErrorNotice error={refreshError} onRetry={() => void query.refetch()} />
          </>
        }
        footer={suggestions.length > 0 && <SuggestionsFooter />}
        empty={<NoSuggestions />}
        skeleton={<SkeletonCards />}
        onRefresh={refreshToday}
      />
    </Screen>
  );
}
