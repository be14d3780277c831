import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRequestCode } from '@/api/auth';
import { Button, Notice } from '@/components/ui';
import { useErrorText } from '@/i18n/useErrorText';

// An address gets five codes an hour, which a few quick taps would use up.
const COOLDOWN_SECONDS = 30;
const TICK_MS = 1000;

type ResendCodeButtonProps = { email: string; onResent: () => void };

export function ResendCodeButton({ email, onResent }: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation('auth');
  const getErrorText = useErrorText('auth');
  const requestCode = useRequestCode();
  const [remainingSeconds, setRemainingSeconds] = useState(0);
  const isCoolingDown = remainingSeconds > 0;

  useEffect(() => {
    if (!isCoolingDown) return undefined;
    const timer = setInterval(() => setRemainingSeconds((seconds) => seconds - 1), TICK_MS);
    return () => clearInterval(timer);
  }, [isCoolingDown]);

  function handleResent(): void {
    setRemainingSeconds(COOLDOWN_SECONDS);
    onResent();
  }

  return (
    <>
      {requestCode.isError && <Notice tone="danger" message={getErrorText(requestCode.error)} />}
      {isCoolingDown && <Notice icon="checkmark-circle" message={t('code.resent')} />}
      <Button
        variant="ghost"
        size="sm"
        label={isCoolingDown ? t('code.resendIn', { seconds: remainingSeconds }) : t('code.resend')}
        disabled={isCoolingDown}
        isLoading={requestCode.isPending}
        onPress={() => requestCode.mutate(email, { onSuccess: handleResent })}
      />
    </>
  );
}
