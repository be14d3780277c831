import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateSettings } from '@/api/me';
import { ErrorNotice, Notice, SwitchRow } from '@/components/ui';
import { useServices } from '@/services/context';

import { RowNotices } from './RowNotices';

export function NotificationsRow({ isEnabled }: { isEnabled: boolean }): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { push, openSettings } = useServices();
  const updateSettings = useUpdateSettings();
  const [isPushDenied, setIsPushDenied] = useState(false);

  async function changeSetting(notificationsEnabled: boolean): Promise<void> {
    const shouldAskPermission = notificationsEnabled && push.isAvailable;
    setIsPushDenied(shouldAskPermission && (await push.requestPermission()) === 'denied');
    updateSettings.mutate({ notificationsEnabled });
  }

  return (
    <>
      <SwitchRow
        icon="notifications"
        title={t('settings.notifications')}
        subtitle={push.isAvailable ? t('settings.notificationsHint') : t('settings.notificationsEmailHint')}
        value={updateSettings.isPending ? !!updateSettings.variables.notificationsEnabled : isEnabled}
        onChange={changeSetting}
      />
      <RowNotices>
        {isPushDenied && (
          <Notice
            tone="premium"
            icon="notifications-off"
            title={t('settings.pushOff')}
            message={t('settings.pushOffHint')}
            action={{ label: t('common:actions.openSettings'), onPress: openSettings }}
          />
        )}
        <ErrorNotice error={updateSettings.error} />
      </RowNotices>
    </>
  );
}
