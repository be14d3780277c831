import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Match } from '@/api/results';
import { BottomBar, Button } from '@/components/ui';
import { parseSets, type ResultFormValues } from '@/lib/resultForm';

import { useMatchText } from './useMatchText';

type ResultBarProps = { match: Match; control: Control<ResultFormValues>; isSaving: boolean; onSave: () => void };

export function ResultBar({ match, control, isSaving, onSave }: ResultBarProps): ReactElement {
  const { t } = useTranslation('results');
  const { getPartnerName, getScoreSummary } = useMatchText();
  const [setInputs, stars] = useWatch({ control, name: ['sets', 'stars'] });
  const sets = match.result?.sets ?? parseSets(setInputs);
  const title = sets ? getScoreSummary(sets) : t('bar.noScore');
  const caption = stars ? t('bar.stars', { count: stars, name: getPartnerName(match) }) : t('bar.noStars');

  return (
    <BottomBar summary={{ title, caption }}>
      <Button label={t(match.result ? 'bar.saveRating' : 'bar.saveResult')} isLoading={isSaving} onPress={onSave} />
    </BottomBar>
  );
}
