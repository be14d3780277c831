import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useExportData } from '@/api/account';
import { ErrorNotice, ListRow } from '@/components/ui';

import { RowNotices } from './RowNotices';

export function ExportRow(): ReactElement {
  const { t } = useTranslation('profile');
  const exportData = useExportData();

  return (
    <>
      <ListRow
        icon="download"
        tone="club"
        title={t('settings.export')}
        subtitle={exportData.isPending ? t('settings.exporting') : t('settings.exportHint')}
        onPress={exportData.isPending ? undefined : (): void => exportData.mutate()}
      />
      <RowNotices>
        <ErrorNotice error={exportData.error} onRetry={() => exportData.mutate()} />
      </RowNotices>
    </>
  );
}
