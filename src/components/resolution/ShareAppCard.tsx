import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ErrorNotice } from '@/components/ui';
import { useServices } from '@/services/context';

import { TipHero } from './TipHero';

/** Replaces the tips when no profile edit adds a player. */
export function ShareAppCard({ nearbyCount }: { nearbyCount: number }): ReactElement {
  const { t } = useTranslation('resolution');
  const { sharing } = useServices();
  const share = useMutation({ mutationFn: () => sharing.shareText(t('share.message')) });
  const action = { icon: 'share-outline', label: t('share.action'), onPress: () => share.mutate() } as const;

  return (
    <>
      {nearbyCount === 0 ? (
        <EmptyState
          icon="people"
          title={t('share.firstPlayer.title')}
          message={t('share.firstPlayer.caption')}
          action={action}
        />
      ) : (
        <TipHero
          icon="people"
          overline={t('share.overline')}
          title={t('share.noTip.title')}
          caption={t('share.noTip.caption')}
          action={<Button variant="lime" size="sm" {...action} />}
        />
      )}
      <ErrorNotice error={share.error} />
    </>
  );
}
