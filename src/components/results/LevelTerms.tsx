import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LevelChange, Match } from '@/api/results';
import { Divider, Icon, Row, Stack, Text, type IconName } from '@/components/ui';
import { formatSignedPoints } from '@/lib/levelBands';
import type { Outcome } from '@/lib/sets';

import { getPointsColor, OUTCOME_ICONS } from './outcomeAppearance';
import { useMatchText } from './useMatchText';

type TermRowProps = { icon: IconName; label: string; points: number };

function TermRow({ icon, label, points }: TermRowProps): ReactElement {
  return (
    <Row accessible gap="md">
      <Icon name={icon} color="textSecondary" />
      <Stack flex>
        <Text variant="bodyStrong">{label}</Text>
      </Stack>
      <Text variant="subheading" color={getPointsColor(points)}>
        {formatSignedPoints(points)}
      </Text>
    </Row>
  );
}

type LevelTermsProps = { match: Match; outcome: Outcome; change: LevelChange };

/** Each term of a match's level change, their sum, and where the stars term comes from. */
export function LevelTerms({ match, outcome, change }: LevelTermsProps): ReactElement {
  const { t } = useTranslation('results');
  const name = useMatchText().getPartnerName(match);
  const { levelRatingBefore: before, levelRatingAfter: after, starsSource } = change;
  const starsKey = starsSource === 'received' ? 'terms.starsReceived' : 'terms.starsGiven';

  return (
    <Stack gap="md">
      <TermRow icon={OUTCOME_ICONS[outcome]} label={t(`terms.${outcome}`)} points={change.outcomeTerm} />
      <TermRow icon="star" label={t(starsKey, { count: change.stars, name })} points={change.starsTerm} />
      {change.clampTerm !== 0 && (
        <TermRow icon="contract" label={t('terms.clamp', { limit: after })} points={change.clampTerm} />
      )}
      <Divider />
      <TermRow icon="speedometer" label={t('terms.total', { before, after })} points={after - before} />
      <Text variant="caption" color="textSecondary">
        {t(`terms.notes.${starsSource}`, { name })}
      </Text>
    </Stack>
  );
}
