import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroHeader, IconButton, navigateBack, Tag, Text } from '@/components/ui';

export function PaywallHero({ title, message }: { title: string; message: string }): ReactElement {
  const { t } = useTranslation(['paywall', 'common']);

  return (
    <HeroHeader
      leading={<Tag tone="premium" icon="star" label={t('brand')} />}
      trailing={
        <IconButton variant="onPrimary" icon="close" label={t('common:actions.close')} onPress={navigateBack} />
      }
    >
      <Text role="heading" variant="title" color="onPrimary">
        {title}
      </Text>
      <Text color="onPrimarySecondary">{message}</Text>
    </HeroHeader>
  );
}
