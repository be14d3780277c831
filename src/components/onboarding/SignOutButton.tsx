import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '@/api/auth';
import { ConfirmSheet, IconButton } from '@/components/ui';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const [isConfirming, setIsConfirming] = useState(false);
  const signOut = useSignOut();

  return (
    <>
      <IconButton icon="close" label={t('common:actions.signOut')} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('common:actions.signOut')}
        cancelLabel={t('signOut.cancel')}
        isLoading={signOut.isPending}
        onConfirm={() => signOut.mutate()}
      />
    </>
  );
}
