import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSetPause } from '@/api/account';
import { useMe } from '@/api/me';
import { Button, Card, ErrorNotice, IconTile, Row, Stack, Text } from '@/components/ui';
import { useDateFormat } from '@/i18n/useDateFormat';

/** Says that matching is paused and offers Resume. Renders nothing otherwise. */
export function PausedCard(): ReactElement | null {
  const { t } = useTranslation('profile');
  const { formatDate } = useDateFormat();
  const pause = useMe().data?.profile?.pause;
  const setPause = useSetPause();
  if (!pause) return null;

  return (
    <Card>
      <Row gap="md">
        <IconTile icon="pause" tone="premium" size="lg" />
        <Stack flex>
          <Text role="heading" variant="subheading">
            {pause.until ? t('pause.activeUntil', { date: formatDate(pause.until) }) : t('pause.active')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('pause.effect')}
          </Text>
        </Stack>
      </Row>
      <ErrorNotice error={setPause.error} />
      <Button
        icon="play"
        label={t('pause.resume')}
        isLoading={setPause.isPending}
        onPress={() => setPause.mutate(null)}
      />
    </Card>
  );
}
