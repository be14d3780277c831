import { useState, type ReactElement } from 'react';

import { Input } from '@/components/ui';
import { moment } from '@/lib/moment';
import type { DateTimePickerProps } from '@/services/types';

const FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' };

/** A text field that accepts `YYYY-MM-DD` or `HH:mm`. */
export function FakeDateTimePicker({
  accessibilityLabel,
  mode,
  value,
  timeZone,
  onChange,
}: DateTimePickerProps): ReactElement {
  const [draft, setDraft] = useState<string | null>(null);
  const current = moment.tz(value, timeZone);

  function handleChangeText(text: string): void {
    setDraft(text);
    const parts = { date: current.format(FORMATS.date), time: current.format(FORMATS.time), [mode]: text };
    const parsed = moment.tz(`${parts.date} ${parts.time}`, `${FORMATS.date} ${FORMATS.time}`, true, timeZone);
    if (parsed.isValid()) onChange(parsed.toDate());
  }

  return (
    <Input
      label={accessibilityLabel}
      icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
      value={draft ?? current.format(FORMATS[mode])}
      onChangeText={handleChangeText}
      onBlur={() => setDraft(null)}
    />
  );
}
