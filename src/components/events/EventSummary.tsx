import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClubEvent } from '@/api/events';
import { DateTile, ProgressBar, Row, Stack, Tag, Text } from '@/components/ui';
import { useDateFormat } from '@/i18n/useDateFormat';
import { getEventPhase } from '@/lib/eventPhase';

import { useLevelRangeLabel } from './useLevelRangeLabel';

type EventSummaryProps = { event: ClubEvent; hasClubName?: boolean; tag?: ReactNode };

function AvailabilityTag({ event }: { event: ClubEvent }): ReactElement {
  const { t } = useTranslation('events');
  const phase = getEventPhase(event);

  if (event.status === 'cancelled') return <Tag label={t('status.cancelled')} tone="danger" icon="close-circle" />;
  if (phase !== 'upcoming') return <Tag label={t(`status.${phase}`)} tone="neutral" />;
  if (event.status === 'full') return <Tag label={t('status.full')} tone="premium" />;
  return <Tag label={t('status.open', { count: event.capacity - event.signupCount })} />;
}

export function EventSummary({ event, hasClubName = false, tag }: EventSummaryProps): ReactElement {
  const { t } = useTranslation('events');
  const { formatWeekday, formatDayOfMonth, formatRelativeDate, formatTimeRange } = useDateFormat();
  const levelRangeLabel = useLevelRangeLabel(event);
  const { start, end, signupCount, capacity } = event;
  const { name: clubName, timeZone } = event.club;
  const isCancelled = event.status === 'cancelled';
  const tone = isCancelled ? 'neutral' : 'club';

  return (
    <>
      <Row gap="md">
        <DateTile weekday={formatWeekday(start, timeZone)} day={formatDayOfMonth(start, timeZone)} tone={tone} />
        <Stack flex>
          <Text role="heading" variant="subheading" color={isCancelled ? 'textSecondary' : 'text'}>
            {event.title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {`${formatRelativeDate(start, timeZone)} · ${formatTimeRange(start, end, timeZone)}`}
          </Text>
          {hasClubName && (
            <Text variant="caption" color="textSecondary">
              {clubName}
            </Text>
          )}
        </Stack>
      </Row>
      <Row wrap gap="xs">
        {tag}
        <Tag label={levelRangeLabel} tone={tone} />
        <AvailabilityTag event={event} />
      </Row>
      {!isCancelled && (
        <Row gap="md">
          <Stack flex>
            <ProgressBar label={t('placesTaken')} value={signupCount} max={capacity} color="club" />
          </Stack>
          <Text variant="captionStrong" color="textSecondary">
            {t('occupancy', { signupCount, capacity })}
          </Text>
        </Row>
      )}
    </>
  );
}
