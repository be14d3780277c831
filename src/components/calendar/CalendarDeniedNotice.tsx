import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useServices } from '@/services/context';

export function CalendarDeniedNotice(): ReactElement {
  const { t } = useTranslation(['calendar', 'common']);
  const { openSettings } = useServices();

  return (
    <Notice
      tone="premium"
      icon="calendar"
      message={t('denied')}
      action={{ label: t('common:actions.openSettings'), onPress: () => void openSettings() }}
    />
  );
}
