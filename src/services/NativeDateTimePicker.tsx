import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/ui';
import { useDateFormat, useLocaleTag } from '@/i18n/useDateFormat';
import { colors } from '@/theme';

import type { DateTimePickerProps } from './types';

function CompactPicker({ timeZone, onChange, ...pickerProps }: DateTimePickerProps): ReactElement {
  return (
    <DateTimePicker
      {...pickerProps}
      display="compact"
      locale={useLocaleTag()}
      timeZoneName={timeZone}
      accentColor={colors.primary}
      themeVariant="light"
      onValueChange={(_event, value) => onChange(value)}
    />
  );
}

function DialogPicker({ accessibilityLabel, timeZone, onChange, ...pickerProps }: DateTimePickerProps): ReactElement {
  const { formatDate, formatTime } = useDateFormat();
  const isDate = pickerProps.mode === 'date';
  const valueText = (isDate ? formatDate : formatTime)(pickerProps.value, timeZone);

  function openDialog(): void {
    DateTimePickerAndroid.open({
      ...pickerProps,
      timeZoneName: timeZone,
      onValueChange: (_event, value) => onChange(value),
    });
  }

  return (
    <Button
      variant="secondary"
      icon={isDate ? 'calendar-outline' : 'time-outline'}
      label={valueText}
      aria-label={`${accessibilityLabel}, ${valueText}`}
      onPress={openDialog}
    />
  );
}

/** iOS draws its own control. Android has only dialogs, which a button opens. */
export const NativeDateTimePicker = Platform.OS === 'ios' ? CompactPicker : DialogPicker;
