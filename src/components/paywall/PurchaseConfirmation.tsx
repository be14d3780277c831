import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Confirmation, navigateBack } from '@/components/ui';

/** Confirms that Premium is active, then returns to the screen that opened the Paywall. */
export function PurchaseConfirmation({ activation }: { activation: 'purchased' | 'restored' }): ReactElement {
  const { t } = useTranslation('paywall');
  const [isVisible, setIsVisible] = useState(true);

  function closeConfirmation(): void {
    setIsVisible(false);
    navigateBack();
  }

  return (
    <Confirmation
      isVisible={isVisible}
      onClose={closeConfirmation}
      icon="star"
      title={t(`confirmation.${activation}`)}
      message={t('confirmation.message')}
      primaryAction={{ label: t('confirmation.action'), onPress: closeConfirmation }}
    />
  );
}
