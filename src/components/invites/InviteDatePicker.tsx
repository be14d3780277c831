import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { DateOption } from '@/components/ui';
import { useDateFormat } from '@/i18n/useDateFormat';
import { getFreeStarts } from '@/lib/inviteChoice';

import { RadioScroller } from './RadioScroller';

type InviteDatePickerProps = {
  dates: Schemas['InviteDateOption'][];
  timeZone: string;
  selectedDate: string | undefined;
  onChange: (date: string) => void;
};

export function InviteDatePicker({ dates, timeZone, selectedDate, onChange }: InviteDatePickerProps): ReactElement {
  const { t } = useTranslation(['invites', 'player']);
  const { formatWeekday, formatDayOfMonth, formatLongDate, formatTime } = useDateFormat();

  function renderDate(option: Schemas['InviteDateOption'], isSelected: boolean): ReactElement {
    const [firstStart] = getFreeStarts(option);
    const isBooked = !firstStart;
    const dayPartLabels = option.dayParts.map((dayPart) => t(`player:dayParts.${dayPart}`));
    const description = isBooked ? t('sheet.booked') : dayPartLabels.join(', ');
    const caption =
      firstStart && dayPartLabels.length > 1
        ? t('sheet.from', { time: formatTime(firstStart, timeZone) })
        : description;
    return (
      <DateOption
        weekday={formatWeekday(option.date)}
        day={formatDayOfMonth(option.date)}
        caption={caption}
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
