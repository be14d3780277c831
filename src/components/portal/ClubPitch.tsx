import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HeroCard, IconText, Stack, Text } from '@/components/ui';

const BENEFITS = [
  { key: 'members', icon: 'people' },
  { key: 'events', icon: 'trophy' },
  { key: 'premium', icon: 'star' },
] as const;

export function ClubPitch(): ReactElement {
  const { t } = useTranslation('portal');

  return (
    <HeroCard>
      <Text variant="overline" color="highlight">
        {t('pitch.overline')}
      </Text>
      <Stack gap="md">
        <Text role="heading" variant="heading" color="onPrimary">
          {t('pitch.title')}
        </Text>
        <Stack gap="sm">
          {BENEFITS.map(({ key, icon }) => (
            <IconText
              key={key}
              icon={icon}
              text={t(`pitch.${key}`)}
              variant="body"
              color="onPrimary"
              iconColor="highlight"
            />
          ))}
        </Stack>
      </Stack>
    </HeroCard>
  );
}
