import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '@/components/ui';

export function ScoringLink(): ReactElement {
  const { t } = useTranslation('resolution');

  return (
    <RowGroup>
      <ListRow
        icon="calculator"
        title={t('scoring.title')}
        subtitle={t('scoring.subtitle')}
        onPress={() => router.push('/scoring')}
      />
    </RowGroup>
  );
}
