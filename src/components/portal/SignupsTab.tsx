import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useClubEvents, useEventDetail, type ClubEvent } from '@/api/events';
import { refreshPortal } from '@/api/portal';
import type { Schemas } from '@/api/types';
import { EventSummary } from '@/components/events/EventSummary';
import {
  Avatar,
  Card,
  Chip,
  ChipRow,
  DateOption,
  EmptyState,
  ListRow,
  PagedList,
  Text,
  usePlayerLabels,
} from '@/components/ui';
import { useDateFormat } from '@/i18n/useDateFormat';

type EventOptionProps = { event: ClubEvent; isSelected: boolean; onPress: () => void };

function EventOption({ event, ...optionProps }: EventOptionProps): ReactElement {
  const { t } = useTranslation('events');
  const { formatWeekday, formatDayOfMonth, formatLongDate } = useDateFormat();
  const { title, start, signupCount, capacity, club } = event;

  return (
    <DateOption
      {...optionProps}
      aria-label={`${title}, ${formatLongDate(start, club.timeZone)}`}
      weekday={formatWeekday(start, club.timeZone)}
      day={formatDayOfMonth(start, club.timeZone)}
      caption={event.status === 'cancelled' ? t('status.cancelled') : t('occupancy', { signupCount, capacity })}
    />
  );
}

function SignupRow({ signup, index }: { signup: Schemas['EventSignup']; index: number }): ReactElement {
  const { getLevelLabel } = usePlayerLabels();
  const { formatRelativeDate } = useDateFormat();

  return (
    <ListRow
      leading={<Avatar size="sm" id={signup.id} name={signup.firstName} />}
      title={signup.firstName}
      subtitle={`${getLevelLabel(signup.level)} · ${formatRelativeDate(signup.createdAt)}`}
      trailing={
        <Text variant="button" color="textSecondary">
          {index + 1}
        </Text>
      }
    />
  );
}

type SignupsTabProps = { header: ReactNode; selectedEventId?: string; onSelect: (eventId: string) => void };

export function SignupsTab({ header, selectedEventId, onSelect }: SignupsTabProps): ReactElement {
  const { t } = useTranslation('portal');
  const eventsQuery = useClubEvents('upcoming');
  const events = eventsQuery.data ?? [];
  const eventId = selectedEventId ?? events[0]?.id;
  const detailQuery = useEventDetail(eventId);
  const event = detailQuery.data?.event ?? events.find(({ id }) => id === eventId);
  const emptyKey = eventId ? 'signups.nobody' : 'signups.noEvent';

  return (
    <PagedList
      query={{ ...(eventId ? detailQuery : eventsQuery), refetch: refreshPortal }}
      items={detailQuery.data?.signups ?? []}
      isGrouped
      getKey={(signup) => signup.id}
      renderItem={(signup, index) => <SignupRow signup={signup} index={index} />}
      header={
        <>
          {header}
          {events.length > 0 && (
            <ChipRow isScrollable>
              {events.map((option) => (
                <EventOption
                  key={option.id}
                  event={option}
                  isSelected={option.id === eventId}
                  onPress={() => onSelect(option.id)}
                />
              ))}
              {eventsQuery.hasNextPage && (
                <Chip label={t('signups.moreEvents')} onPress={() => void eventsQuery.fetchNextPage()} />
              )}
            </ChipRow>
          )}
          {event && (
            <Card>
              <EventSummary event={event} />
            </Card>
          )}
        </>
      }
      empty={
        <EmptyState
          isBelowContent
          icon="clipboard"
          tone="club"
          title={t(`${emptyKey}.title`)}
          message={t(`${emptyKey}.message`)}
        />
      }
    />
  );
}
