import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { ProgressBar, Row, Stack, Text } from '@/components/ui';
import { LEVEL_BAND_WIDTH } from '@/lib/levelBands';
import { LEVELS } from '@/lib/playerAttributes';
import { maxFontScales } from '@/theme';

/** One bar per level band, filled up to `levelRating`. The text beside it carries the same facts. */
export function LevelGauge({ level, levelRating }: Pick<Schemas['Profile'], 'level' | 'levelRating'>): ReactElement {
  const { t } = useTranslation('player');

  return (
    <Row aria-hidden gap="xs" align="flex-start">
      {LEVELS.map((band, index) => (
        <Stack key={band} flex gap="xs">
          <ProgressBar
            label={t(`levels.${band}`)}
            value={Math.min(Math.max(levelRating - index * LEVEL_BAND_WIDTH, 0), LEVEL_BAND_WIDTH)}
            max={LEVEL_BAND_WIDTH}
            color="primary"
          />
          <Text
            variant={band === level ? 'microStrong' : 'micro'}
            color={band === level ? 'primary' : 'textSecondary'}
            align="center"
            maxFontSizeMultiplier={maxFontScales.fixed}
          >
            {t(`levels.${band}`)}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}
