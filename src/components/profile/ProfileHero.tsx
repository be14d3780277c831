import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, HeroHeader, IconButton, Row, Stack, Tag, Text, usePlayerLabels } from '@/components/ui';

import type { Player } from './PlayerView';

export function ProfileHero({ player }: { player: Player }): ReactElement {
  const { t } = useTranslation('profile');
  const { getPlayLabel } = usePlayerLabels();

  return (
    <HeroHeader
      trailing={
        <IconButton
          icon="settings-sharp"
          variant="onPrimary"
          label={t('settings.title')}
          onPress={() => router.push('/profile/settings')}
        />
      }
    >
      <Row gap="md">
        <Avatar id={player.id} name={player.displayName} size="lg" />
        <Stack flex gap="xs">
          <Text role="heading" variant="title" color="onPrimary">
            {player.displayName}
          </Text>
          <Text variant="caption" color="onPrimarySecondary">
            {getPlayLabel(player.profile)}
          </Text>
          {player.plan === 'premium' && (
            <Row>
              <Tag label={t('plan.premium')} tone="premium" icon="star" />
            </Row>
          )}
        </Stack>
      </Row>
    </HeroHeader>
  );
}
