import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateSettings } from '@/api/me';
import { ErrorNotice, SwitchRow } from '@/components/ui';
import { useServices } from '@/services/context';

export function NotificationsRow({ isEnabled }: { isEnabled: boolean }): ReactElement {
  const { t } = useTranslation('profile');
  const { push } = useServices();
  const updateSettings = useUpdateSettings();

  return (
    <>
      <SwitchRow
        icon="notifications"
        title={t('settings.notifications')}
        subtitle={push.isAvailable ? t('settings.notificationsHint') : t('settings.notificationsEmailHint')}
        value={updateSettings.isPending ? !!updateSettings.variables.notificationsEnabled : isEnabled}
        onChange={(notificationsEnabled) => updateSettings.mutate({ notificationsEnabled })}
      />
      <ErrorNotice error={updateSettings.error} />
    </>
  );
}
