import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup } from '@/components/ui';

export function SuggestionsFooter(): ReactElement {
  const { t } = useTranslation('today');

  return (
    <RowGroup>
      <ListRow
        icon="help-buoy"
        tone="danger"
        title={t('footer.title')}
        subtitle={t('footer.subtitle')}
        onPress={() => router.push('/resolution')}
      />
    </RowGroup>
  );
}
