import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useClubEvents, type ClubEvent, type EventPeriod } from '@/api/events';
import { refreshPortal } from '@/api/portal';
import { useSheetTarget } from '@/components/forms/useSheetTarget';
import { Chip, ChipRow, EmptyState, PagedList, SkeletonCards } from '@/components/ui';

import { AdminEventCard } from './AdminEventCard';
import { CancelEventSheet } from './CancelEventSheet';

const PERIODS: EventPeriod[] = ['upcoming', 'past'];

type EventsTabProps = { header: ReactNode; onShowSignups: (eventId: string) => void };

export function EventsTab({ header, onShowSignups }: EventsTabProps): ReactElement {
  const { t } = useTranslation('portal');
  const [period, setPeriod] = useState<EventPeriod>('upcoming');
  const query = useClubEvents(period);
  const cancellation = useSheetTarget<ClubEvent>();

  return (
    <>
      <PagedList
        query={{ ...query, refetch: refreshPortal }}
        items={query.data ?? []}
        getKey={(event) => event.id}
        renderItem={(event) => (
          <AdminEventCard
            event={event}
            onShowSignups={() => onShowSignups(event.id)}
            onCancel={() => cancellation.open(event)}
          />
        )}
        header={
          <>
            {header}
            <ChipRow>
              {PERIODS.map((value) => (
                <Chip
                  key={value}
                  role="radio"
                  label={t(`events.${value}.label`)}
                  isSelected={value === period}
                  onPress={() => setPeriod(value)}
                />
              ))}
            </ChipRow>
          </>
        }
        skeleton={<SkeletonCards />}
        empty={
          <EmptyState
            isBelowContent
            icon="trophy"
            tone="club"
            title={t(`events.${period}.empty`)}
            message={t(`events.${period}.emptyHint`)}
          />
        }
      />
      {cancellation.target && <CancelEventSheet event={cancellation.target} {...cancellation.sheetProps} />}
    </>
  );
}
