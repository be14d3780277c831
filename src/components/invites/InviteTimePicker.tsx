import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { CalendarDeniedNotice } from '@/components/calendar/CalendarDeniedNotice';
import { useCalendarCheck } from '@/components/calendar/useCalendarCheck';
import { Chip, IconText, SectionLabel, Stack, TextLink } from '@/components/ui';
import { useDateFormat } from '@/i18n/useDateFormat';
import { spacing } from '@/theme';

import { RadioScroller } from './RadioScroller';

type StartTime = Schemas['InviteDateOption']['times'][number];

type InviteTimePickerProps = {
  times: StartTime[];
  timeZone: string;
  selectedStart: string;
  hasClash: (slotStart: string) => boolean;
  onChange: (slotStart: string) => void;
};

export function InviteTimePicker({
  times,
  timeZone,
  selectedStart,
  hasClash,
  onChange,
}: InviteTimePickerProps): ReactElement {
  const { t } = useTranslation(['invites', 'calendar']);
  const { formatTime, getTimeZoneLabel } = useDateFormat();
  const calendarCheck = useCalendarCheck();
  const label = [t('sheet.start'), getTimeZoneLabel(selectedStart, timeZone)].filter(Boolean).join(' · ');

  function renderTime({ slotStart, isTaken }: StartTime, isSelected: boolean): ReactElement {
    const time = formatTime(slotStart, timeZone);
    const isMarked = !isTaken && hasClash(slotStart);
    return (
      <Chip
        role="radio"
        label={time}
        aria-label={[time, isTaken && t('sheet.booked'), isMarked && t('calendar:clash')].filter(Boolean).join(', ')}
        icon={isMarked ? 'calendar' : undefined}
        iconColor="danger"
        isSelected={isSelected}
        disabled={isTaken}
        onPress={() => onChange(slotStart)}
      />
    );
  }

  return (
    <Stack gap="xs">
      <SectionLabel
        label={label}
        trailing={
          !calendarCheck.isEnabled && (
            <View style={styles.link}>
              <TextLink label={t('calendar:check.title')} onPress={() => void calendarCheck.setEnabled(true)} />
            </View>
          )
        }
      />
      <RadioScroller
        label={label}
        items={times}
        getKey={({ slotStart }) => slotStart}
        selectedKey={selectedStart}
        renderItem={renderTime}
      />
      {hasClash(selectedStart) && (
        <IconText icon="calendar" color="danger" iconColor="danger" text={t('calendar:clash')} />
      )}
      {calendarCheck.isDenied && <CalendarDeniedNotice />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // The touch target extends beyond the label's line instead of making the line taller.
  link: { marginVertical: -spacing.sm },
});
