import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SwitchRow } from '@/components/ui';
import { spacing } from '@/theme';

import { CalendarDeniedNotice } from './CalendarDeniedNotice';
import { useCalendarCheck } from './useCalendarCheck';

export function CalendarSwitchRow(): ReactElement {
  const { t } = useTranslation('calendar');
  const { isEnabled, isDenied, setEnabled } = useCalendarCheck();

  return (
    <View style={isDenied && styles.withNotice}>
      <SwitchRow
        icon="calendar"
        title={t('check.title')}
        subtitle={t('check.subtitle')}
        value={isEnabled}
        onChange={(value) => void setEnabled(value)}
      />
      {isDenied && <CalendarDeniedNotice />}
    </View>
  );
}

const styles = StyleSheet.create({
  withNotice: { paddingBottom: spacing.md },
});
