import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarSwitchRow } from '@/components/calendar/CalendarSwitchRow';
import { PlayerView } from '@/components/profile/PlayerView';
import { DeleteAccountRow } from '@/components/settings/DeleteAccountRow';
import { ExportRow } from '@/components/settings/ExportRow';
import { LanguageRow } from '@/components/settings/LanguageRow';
import { LocationRow } from '@/components/settings/LocationRow';
import { NotificationsRow } from '@/components/settings/NotificationsRow';
import { SignOutRow } from '@/components/settings/SignOutRow';
import { ListRow, RowGroup, Screen, SectionLabel } from '@/components/ui';

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'legal', 'onboarding']);

  return (
    <PlayerView>
      {({ id, email, notificationsEnabled, profile }) => (
        <Screen title={t('settings.title')}>
          <RowGroup>
            <NotificationsRow isEnabled={notificationsEnabled} />
            <LocationRow isEnabled={profile.homeLat !== null} />
            <CalendarSwitchRow />
            <LanguageRow />
          </RowGroup>
          <SectionLabel label={t('settings.privacyLabel')} />
          <RowGroup>
            {profile.gender !== 'man' && (
              <ListRow
                icon="female"
                tone="club"
                title={t('onboarding:gender.womenOnly')}
                subtitle={profile.isWomenOnly ? t('settings.on') : t('settings.off')}
                onPress={() => router.push('/profile/identity')}
              />
            )}
            <ListRow
              icon="ban"
              tone="club"
              title={t('blocked.title')}
              onPress={() => router.push('/profile/blocked')}
            />
            <ExportRow />
            <ListRow
              icon="lock-closed"
              tone="club"
              title={t('legal:privacy.title')}
              onPress={() => router.push('/legal/privacy')}
            />
            <ListRow
              icon="document-text"
              tone="club"
              title={t('legal:terms.title')}
              onPress={() => router.push('/legal/terms')}
            />
          </RowGroup>
          <SectionLabel label={t('settings.accountLabel')} />
          <RowGroup>
            <SignOutRow email={email} />
            <DeleteAccountRow userId={id} />
          </RowGroup>
        </Screen>
      )}
    </PlayerView>
  );
}
