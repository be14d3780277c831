import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { DateOption } from '@/components/ui';
import { useDateFormat } from '@/i18n/useDateFormat';
import { getFreeStarts } from '@/lib/inviteChoice';

import { RadioScroller } from './RadioScroller';

type InviteDatePickerProps = {
  dates: Schemas['InviteDateOption'][];
  selectedDate: string | undefined;
  onChange: (date: string) => void;
};

export function InviteDatePicker({ dates, selectedDate, onChange }: InviteDatePickerProps): ReactElement {
  const { t } = useTranslation(['invites', 'player']);
  const { formatWeekday, formatDayOfMonth, formatLongDate } = useDateFormat();

  function renderDate(option: Schemas['InviteDateOption'], isSelected: boolean): ReactElement {
    const isBooked = getFreeStarts(option).length === 0;
    const dayPartLabels = option.dayParts.map((dayPart) => t(`player:dayParts.${dayPart}`));
    const description = isBooked ? t('sheet.booked') : dayPartLabels.join(', ');
    const isAbridged = !isBooked && dayPartLabels.length > 1;
    return (
      <DateOption
        weekday={formatWeekday(option.date)}
        day={formatDayOfMonth(option.date)}
        caption={isAbridged ? t('player:slotCount', { count: dayPartLabels.length }) : description}
        aria-label={`${formatLongDate(option.date)}, ${description}`}
        isSelected={isSelected}
        disabled={isBooked}
        onPress={() => onChange(option.date)}
      />
    );
  }

  return (
    <RadioScroller
      label={t('sheet.date')}
      items={dates}
      getKey={({ date }) => date}
      selectedKey={selectedDate}
      renderItem={renderDate}
    />
  );
}
