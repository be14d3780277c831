import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDismissPartner } from '@/api/partners';
import type { Schemas } from '@/api/types';
import { Button, navigateBack, showToast } from '@/components/ui';
import { useErrorText } from '@/i18n/useErrorText';

import { useUndoDismissal } from './useUndoDismissal';

export function DismissButton({ partner }: { partner: Schemas['Partner'] }): ReactElement {
  const { t } = useTranslation(['partners', 'common']);
  const getErrorText = useErrorText();
  const dismissal = useDismissPartner(partner.id);
  const { undoDismissal } = useUndoDismissal(partner);

  function dismissPartner(): void {
    dismissal.mutate(undefined, {
      onSuccess: () => {
        navigateBack();
        showToast({
          message: t('dismissal.done', { name: partner.firstName }),
          tone: 'info',
          action: { label: t('common:actions.undo'), onPress: undoDismissal },
        });
      },
      onError: (error) => showToast({ message: getErrorText(error), tone: 'error' }),
    });
  }

  return (
    <Button
      flex
      variant="secondary"
      label={t('dismissal.action')}
      isLoading={dismissal.isPending}
      onPress={dismissPartner}
    />
  );
}
