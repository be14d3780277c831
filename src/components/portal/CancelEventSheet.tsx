import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCancelEvent, type ClubEvent } from '@/api/events';
import { DestructiveSheet } from '@/components/forms/DestructiveSheet';
import type { SheetVisibility } from '@/components/forms/useSheetTarget';

export function CancelEventSheet({ event, ...sheetProps }: { event: ClubEvent } & SheetVisibility): ReactElement {
  const { t } = useTranslation('portal');
  const { title, signupCount: count } = event;

  return (
    <DestructiveSheet
      {...sheetProps}
      mutation={useCancelEvent()}
      targetId={event.id}
      title={t('cancelEvent.title')}
      message={count > 0 ? t('cancelEvent.message', { title, count }) : t('cancelEvent.emptyMessage', { title })}
      confirmLabel={t('cancelEvent.confirm')}
      cancelLabel={t('cancelEvent.keep')}
      successMessage={t('cancelEvent.done')}
    />
  );
}
