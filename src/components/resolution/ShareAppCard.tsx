import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice } from '@/components/ui';
import { useServices } from '@/services/context';

import { TipHero } from './TipHero';

/** Replaces the tips when no profile edit adds a player. */
export function ShareAppCard({ nearbyCount }: { nearbyCount: number }): ReactElement {
  const { t } = useTranslation('resolution');
  const { sharing } = useServices();
  const share = useMutation({ mutationFn: () => sharing.shareText(t('share.message')) });
  const variant = nearbyCount === 0 ? 'firstPlayer' : 'noTip';

  return (
    <>
      <TipHero
        icon="people"
        overline={t('share.overline')}
        title={t(`share.${variant}.title`)}
        caption={t(`share.${variant}.caption`)}
        action={
          <Button
            variant="lime"
            size="sm"
            icon="share-outline"
            label={t('share.action')}
            onPress={() => share.mutate()}
          />
        }
      />
      <ErrorNotice error={share.error} />
    </>
  );
}
