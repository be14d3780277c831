import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeRow } from '@/components/forms/DateTimeRow';
import { Card, FieldError, IconText, SectionLabel, Stack } from '@/components/ui';
import { useDateFormat } from '@/i18n/useDateFormat';
import { resolveEventEnd, type EventForm } from '@/lib/eventForm';
import { moment } from '@/lib/moment';

/** The date, start and end of an event, on the clock of `timeZone`. */
export function ScheduleField({ control, timeZone }: { control: Control<EventForm>; timeZone: string }): ReactElement {
  const { t } = useTranslation('portal');
  const { getTimeZoneLabel } = useDateFormat();
  const { field: startField, fieldState: startState } = useController({ control, name: 'start' });
  const { field: endField, fieldState: endState } = useController({ control, name: 'end' });
  const start = startField.value;
  const end = endField.value;
  const timeZoneLabel = getTimeZoneLabel(start, timeZone);
  const endsNextDay = !moment.tz(end, timeZone).isSame(start, 'day');

  function moveStart(pickedStart: Date): void {
    const nextStart = moment(pickedStart).startOf('minute').toDate();
    startField.onChange(nextStart);
    endField.onChange(new Date(nextStart.getTime() + end.getTime() - start.getTime()));
  }

  const startProps = { value: start, timeZone, onChange: moveStart };

  return (
    <Stack gap="sm">
      <SectionLabel label={t('eventForm.when')} />
      <Card gap="sm">
        <DateTimeRow
          {...startProps}
          mode="date"
          accessibilityLabel={t('eventForm.date')}
          minimumDate={moment.tz(timeZone).startOf('day').toDate()}
        />
        <DateTimeRow {...startProps} mode="time" accessibilityLabel={t('eventForm.start')} />
        <FieldError message={startState.error && t('errors.event_start_in_past')} />
        <DateTimeRow
          mode="time"
          accessibilityLabel={t('eventForm.end')}
          value={end}
          timeZone={timeZone}
          onChange={(pickedTime) => endField.onChange(resolveEventEnd(start, pickedTime, timeZone))}
        />
        <FieldError message={endState.error && t('eventForm.endError')} />
        {endsNextDay && <IconText icon="moon" text={t('eventForm.endsNextDay')} color="textSecondary" />}
        {timeZoneLabel && (
          <IconText
            icon="globe-outline"
            text={t('eventForm.timeZone', { zone: timeZoneLabel })}
            color="textSecondary"
          />
        )}
      </Card>
    </Stack>
  );
}
