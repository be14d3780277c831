import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { inviteRequests, useInvites, type Invite, type InviteDirection } from '@/api/invites';
import { invalidateResources } from '@/api/queryClient';
import { useCalendarClashes } from '@/components/calendar/useCalendarClashes';
import { EmptyState, PagedList, RiseIn, SectionLabel, SkeletonCards, Stack } from '@/components/ui';
import { arrangeInvites } from '@/lib/inviteTimeline';

import { AnsweredInviteCard } from './AnsweredInviteCard';
import { InviteOverlays } from './InviteOverlays';
import { PendingInviteCard } from './PendingInviteCard';
import { QueuedInviteCard } from './QueuedInviteCard';
import { useCurrentTime } from './useCurrentTime';
import { useInviteInteractions } from './useInviteInteractions';

export function InviteList({ direction }: { direction: InviteDirection }): ReactElement {
  const { t } = useTranslation('invites');
  const query = useInvites(direction);
  const interactions = useInviteInteractions();
  const hasClash = useCalendarClashes();
  const nowMs = useCurrentTime();
  const invites = arrangeInvites(query.data ?? [], nowMs);
  const queuedInvites = inviteRequests.useRequests();
  const hasQueuedInvites = direction === 'outgoing' && queuedInvites.length > 0;

  function renderInvite(invite: Invite, index: number): ReactElement {
    const { phase, slotStart } = invite;
    const cardProps = { invite, nowMs, interactions };
    return (
      <RiseIn index={index}>
        <Stack gap="md">
          {invites[index - 1]?.phase !== phase && (
            <SectionLabel label={t(`sections.${phase === 'pending' ? direction : phase}`)} />
          )}
          {phase === 'pending' ? (
            <PendingInviteCard {...cardProps} hasClash={hasClash(slotStart)} />
          ) : (
            <AnsweredInviteCard {...cardProps} />
          )}
        </Stack>
      </RiseIn>
    );
  }

  return (
    <>
      <PagedList
        query={query}
        items={invites}
        getKey={({ id }) => id}
        renderItem={renderInvite}
        onRefresh={() => invalidateResources('invites')}
        skeleton={<SkeletonCards count={3} />}
        header={
          hasQueuedInvites && (
            <>
              <SectionLabel label={t('sections.queued')} />
              {queuedInvites.map((request) => (
                <QueuedInviteCard key={request.requestId} request={request} />
              ))}
            </>
          )
        }
        empty={
          !hasQueuedInvites && (
            <EmptyState
              icon="paper-plane"
              title={t(`empty.${direction}`)}
              message={t('empty.message')}
              action={{ label: t('empty.action'), onPress: () => router.dismissTo('/') }}
            />
          )
        }
      />
      <InviteOverlays interactions={interactions} />
    </>
  );
}
