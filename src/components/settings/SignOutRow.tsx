import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutSheet } from '@/components/auth/SignOutSheet';
import { ListRow } from '@/components/ui';

export function SignOutRow({ email }: { email: string | null }): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <ListRow
        icon="log-out"
        tone="neutral"
        title={t('common:actions.signOut')}
        subtitle={email ?? undefined}
        onPress={() => setIsConfirming(true)}
      />
      <SignOutSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        message={t('settings.signOutMessage')}
      />
    </>
  );
}
