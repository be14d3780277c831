import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '@/api/auth';
import { ConfirmSheet, ListRow } from '@/components/ui';

export function SignOutRow({ email }: { email: string | null }): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useSignOut();

  return (
    <>
      <ListRow
        icon="log-out"
        tone="neutral"
        title={t('common:actions.signOut')}
        subtitle={email ?? undefined}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('common:actions.signOut')}
        isLoading={signOut.isPending}
        onConfirm={() => signOut.mutate()}
      />
    </>
  );
}
