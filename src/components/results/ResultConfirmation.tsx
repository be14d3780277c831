import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/api/me';
import type { LevelChange, Match } from '@/api/results';
import { Card, Confirmation, Icon, Row, Stack, Tag, Text, usePlayerLabels } from '@/components/ui';

import { LevelTerms } from './LevelTerms';
import { returnToToday } from './navigation';
import { useMatchText } from './useMatchText';

function RatingTransition({ change }: { change: LevelChange }): ReactElement {
  const { t } = useTranslation('results');
  const { getLevelLabel } = usePlayerLabels();
  const { levelRatingBefore: before, levelRatingAfter: after, levelBefore, levelAfter } = change;
  const direction = after > before ? 'up' : 'down';

  return (
    <Stack align="center" gap="xs">
      <Text variant="overline" color="onPrimarySecondary">
        {t('confirmation.ratingLabel')}
      </Text>
      <Row accessible role="img" aria-label={t('confirmation.transition', { before, after })} gap="md">
        <Text variant="heading" color="onPrimarySecondary">
          {before}
        </Text>
        <Icon name="arrow-forward" color="onPrimarySecondary" />
        <Text variant="display" color="highlight">
          {after}
        </Text>
      </Row>
      {levelAfter === levelBefore ? (
        <Tag tone="onPrimary" label={getLevelLabel(levelAfter)} />
      ) : (
        <Tag
          tone="highlight"
          icon={`trending-${direction}`}
          label={t(`confirmation.newLevel.${direction}`, { level: getLevelLabel(levelAfter) })}
        />
      )}
    </Stack>
  );
}

/** Shows what a saved result did to the user's level, then returns to Today. */
export function ResultConfirmation({ match }: { match: Match }): ReactElement | null {
  const { t } = useTranslation('results');
  const { getScoreSummary } = useMatchText();
  const [isVisible, setIsVisible] = useState(true);
  const levelRating = useMe().data?.profile?.levelRating;
  const { result, levelChange } = match;
  if (!result || !levelChange) return null;
  // A result that the partner entered took effect then, and later adjustments may have followed it.
  const hasLaterChanges = !result.isSubmittedByViewer && levelRating !== levelChange.levelRatingAfter;

  function closeConfirmation(): void {
    setIsVisible(false);
    returnToToday();
  }

  return (
    <Confirmation
      isVisible={isVisible}
      onClose={closeConfirmation}
      icon={result.outcome === 'win' ? 'trophy' : 'checkmark'}
      title={t(result.isSubmittedByViewer ? 'confirmation.resultSaved' : 'confirmation.ratingSaved')}
      message={getScoreSummary(result.sets)}
      primaryAction={{ label: t('backToToday'), onPress: closeConfirmation }}
    >
      <Stack gap="lg">
        <RatingTransition change={levelChange} />
        <Card>
          <LevelTerms match={match} outcome={result.outcome} change={levelChange} />
        </Card>
        {hasLaterChanges && (
          <Text variant="caption" color="onPrimarySecondary" align="center">
            {t('confirmation.currentRating', { levelRating })}
          </Text>
        )}
      </Stack>
    </Confirmation>
  );
}
