import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/api/me';
import { ListRow } from '@/components/ui';

export function PortalRow(): ReactElement {
  const { t } = useTranslation('portal');
  const isAdmin = useMe().data?.role === 'clubAdmin';

  return (
    <ListRow
      icon="business"
      tone="club"
      title={t('title')}
      subtitle={t(isAdmin ? 'entry.admin' : 'entry.prospect')}
      onPress={() => router.push('/portal')}
    />
  );
}
