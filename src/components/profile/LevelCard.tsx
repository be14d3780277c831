import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Button, Card, Row, Stack, Text, usePlayerLabels } from '@/components/ui';
import { getNextLevel } from '@/lib/levelBands';

import { ChangeLevelSheet } from './ChangeLevelSheet';
import { LevelGauge } from './LevelGauge';

export function LevelCard({ profile: { level, levelRating } }: { profile: Schemas['Profile'] }): ReactElement {
  const { t } = useTranslation(['profile', 'player']);
  const { getLevelLabel } = usePlayerLabels();
  const [isChangingLevel, setIsChangingLevel] = useState(false);
  const nextLevel = getNextLevel(levelRating);

  return (
    <Card>
      <Row align="flex-end" justify="space-between">
        <Stack accessible>
          <Text variant="overline" color="textSecondary">
            {t('level.rating')}
          </Text>
          <Text variant="display">{levelRating}</Text>
        </Stack>
        <Stack flex align="flex-end">
          <Text variant="subheading">{getLevelLabel(level)}</Text>
          <Text variant="caption" color="textSecondary" align="right">
            {nextLevel
              ? t('level.pointsToNext', { count: nextLevel.pointCount, level: t(`player:levels.${nextLevel.level}`) })
              : t('level.top')}
          </Text>
        </Stack>
      </Row>
      <LevelGauge level={level} levelRating={levelRating} />
      <Row align="stretch">
        <Button flex size="sm" variant="secondary" label={t('level.history')} onPress={() => router.push('/history')} />
        <Button flex size="sm" variant="secondary" label={t('level.change')} onPress={() => setIsChangingLevel(true)} />
      </Row>
      <ChangeLevelSheet
        isVisible={isChangingLevel}
        onClose={() => setIsChangingLevel(false)}
        level={level}
        levelRating={levelRating}
      />
    </Card>
  );
}
