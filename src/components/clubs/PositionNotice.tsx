import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { useServices } from '@/services/context';

import type { PositionStatus } from './usePositionRequest';

type PositionNoticeProps = { status: PositionStatus; alternative: string };

/** Says why there is no position, followed by `alternative`: what to do instead. */
export function PositionNotice({ status, alternative }: PositionNoticeProps): ReactElement | null {
  const { t } = useTranslation(['onboarding', 'common']);
  const { openSettings } = useServices();
  if (status !== 'denied' && status !== 'unavailable') return null;

  return (
    <Notice
      tone="premium"
      icon="location"
      title={t(`location.${status}`)}
      message={alternative}
      action={status === 'denied' ? { label: t('common:actions.openSettings'), onPress: openSettings } : undefined}
    />
  );
}
