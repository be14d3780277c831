import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { getOutcome, type SetScore } from '@/lib/sets';

import { OUTCOME_ICONS } from './outcomeAppearance';

export function OutcomeNotice({ sets }: { sets: SetScore[] }): ReactElement {
  const { t } = useTranslation('results');
  const outcome = getOutcome(sets);
  return (
    <Notice
      tone={outcome === 'win' ? 'primary' : 'neutral'}
      icon={OUTCOME_ICONS[outcome]}
      message={t(`outcomeNotice.${outcome}`, { count: sets.length })}
    />
  );
}
