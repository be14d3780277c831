import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClubEvent } from '@/api/events';
import { EventSummary } from '@/components/events/EventSummary';
import { Button, Card, IconButton, Row } from '@/components/ui';
import { getEventPhase } from '@/lib/eventPhase';

type AdminEventCardProps = { event: ClubEvent; onShowSignups: () => void; onCancel: () => void };

export function AdminEventCard({ event, onShowSignups, onCancel }: AdminEventCardProps): ReactElement {
  const { t } = useTranslation('portal');
  const { id, title } = event;
  const phase = getEventPhase(event);
  const isScheduled = event.status !== 'cancelled';

  return (
    <Card>
      <EventSummary event={event} />
      <Row>
        <Button
          flex
          size="sm"
          variant="secondary"
          label={t('tabs.signups')}
          aria-label={t('events.signupsLabel', { title })}
          onPress={onShowSignups}
        />
        {isScheduled && phase === 'upcoming' && (
          <IconButton
            icon="pencil"
            variant="field"
            label={t('events.editLabel', { title })}
            onPress={() => router.push({ pathname: '/portal/events/[id]', params: { id } })}
          />
        )}
        {isScheduled && phase !== 'ended' && (
          <IconButton
            icon="ban-outline"
            variant="field"
            label={t('events.cancelLabel', { title })}
            onPress={onCancel}
          />
        )}
      </Row>
    </Card>
  );
}
