import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Match } from '@/api/results';
import { LevelTerms } from '@/components/results/LevelTerms';
import { useMatchText } from '@/components/results/useMatchText';
import { Button, Row, Sheet, Tag } from '@/components/ui';

type MatchSheetProps = { match: Match; isVisible: boolean; onClose: () => void };

export function MatchSheet({ match, isVisible, onClose }: MatchSheetProps): ReactElement | null {
  const { t } = useTranslation(['history', 'player']);
  const { getMatchSummary, getScoreSummary } = useMatchText();
  const { result, levelChange, partner, sidePlayed } = match;
  if (!result || !levelChange) return null;

  function invitePartner(): void {
    onClose();
    router.push(`/partners/${partner.id}?invite=1`);
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={getScoreSummary(result.sets)}
      subtitle={getMatchSummary(match)}
      footer={
        partner.firstName !== null && <Button icon="repeat" label={t('matches.playAgain')} onPress={invitePartner} />
      }
    >
      {sidePlayed && (
        <Row>
          <Tag label={t(`player:sideLabels.${sidePlayed}`)} />
        </Row>
      )}
      <LevelTerms match={match} outcome={result.outcome} change={levelChange} />
    </Sheet>
  );
}
