import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useWithdraw, type PlayerEvent } from '@/api/events';
import { DestructiveSheet } from '@/components/forms/DestructiveSheet';
import type { SheetVisibility } from '@/components/forms/useSheetTarget';

export function WithdrawSheet({ event, ...sheetProps }: { event: PlayerEvent } & SheetVisibility): ReactElement {
  const { t } = useTranslation('events');

  return (
    <DestructiveSheet
      {...sheetProps}
      mutation={useWithdraw()}
      targetId={event.id}
      title={t('withdraw.title')}
      message={t('withdraw.message', { title: event.title })}
      confirmLabel={t('withdraw.confirm')}
      cancelLabel={t('withdraw.keep')}
      successMessage={t('withdraw.done')}
    />
  );
}
