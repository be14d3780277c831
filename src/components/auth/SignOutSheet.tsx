import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '@/api/auth';
import { ConfirmSheet } from '@/components/ui';

type SignOutSheetProps = { isVisible: boolean; onClose: () => void; message: string };

export function SignOutSheet(props: SignOutSheetProps): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();

  return (
    <ConfirmSheet
      {...props}
      title={t('signOutTitle')}
      confirmLabel={t('actions.signOut')}
      isLoading={signOut.isPending}
      onConfirm={() => signOut.mutate()}
    />
  );
}
