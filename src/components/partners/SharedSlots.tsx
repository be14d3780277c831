import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PartnerCard, PartnerDetail } from '@/api/partners';
import {
  Chip,
  ChipRow,
  DateTile,
  ListRow,
  RowGroup,
  SectionLabel,
  Stack,
  Text,
  usePlayerLabels,
} from '@/components/ui';
import { useDateFormat } from '@/i18n/useDateFormat';

type SharedSlotsProps = {
  slots: PartnerCard['sharedSlots'];
  /** `undefined` until it has loaded. */
  nextFreeSlot: PartnerDetail['nextFreeSlot'] | undefined;
};

export function SharedSlots({ slots, nextFreeSlot }: SharedSlotsProps): ReactElement {
  const { t } = useTranslation('partners');
  const { getShortSlotLabel } = usePlayerLabels();
  const { formatDateTime, formatWeekday, formatDayOfMonth } = useDateFormat();

  return (
    <Stack gap="sm">
      <SectionLabel label={t('slots.title')} />
      <ChipRow>
        {slots.map(getShortSlotLabel).map((label) => (
          <Chip key={label} label={label} />
        ))}
      </ChipRow>
      {nextFreeSlot && (
        <RowGroup>
          <ListRow
            leading={
              <DateTile
                weekday={formatWeekday(nextFreeSlot.slotStart, nextFreeSlot.timeZone)}
                day={formatDayOfMonth(nextFreeSlot.slotStart, nextFreeSlot.timeZone)}
              />
            }
            title={formatDateTime(nextFreeSlot.slotStart, nextFreeSlot.timeZone)}
            subtitle={t('slots.next')}
          />
        </RowGroup>
      )}
      {nextFreeSlot === null && (
        <Text variant="caption" color="textSecondary">
          {t('slots.noneFree')}
        </Text>
      )}
    </Stack>
  );
}
