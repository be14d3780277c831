import { useTranslation } from 'react-i18next';

import { useDeleteDismissal } from '@/api/partners';
import type { Schemas } from '@/api/types';
import { showToast } from '@/components/ui';
import { useErrorText } from '@/i18n/useErrorText';

type DismissalUndo = { undoDismissal: () => void; isUndoing: boolean };

export function useUndoDismissal({ id, firstName }: Schemas['Partner']): DismissalUndo {
  const { t } = useTranslation('partners');
  const getErrorText = useErrorText();
  const mutation = useDeleteDismissal(id);

  // The callbacks of `mutate` would not run, because the caller has unmounted by the time the server answers.
  function undoDismissal(): void {
    mutation.mutateAsync().then(
      () => showToast({ message: t('dismissal.undone', { name: firstName }), tone: 'success' }),
      (error: unknown) => showToast({ message: getErrorText(error), tone: 'error' }),
    );
  }

  return { undoDismissal, isUndoing: mutation.isPending };
}
