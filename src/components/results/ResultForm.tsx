import { useRef, type ReactElement } from 'react';
import { useForm, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { useMe } from '@/api/me';
import type { Match, ResultBody } from '@/api/results';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { ErrorNotice, Screen } from '@/components/ui';
import { EMPTY_SETS, parseSets, type ResultFormValues } from '@/lib/resultForm';

import { NotPlayedButton } from './NotPlayedButton';
import { RatingFields } from './RatingFields';
import { ResultBar } from './ResultBar';
import { ScoreCard } from './ScoreCard';
import { SetsField } from './SetsField';
import { SidePlayedField } from './SidePlayedField';
import { useMatchText } from './useMatchText';

type ResultFormProps = { match: Match; isSaving: boolean; error: Error | null; onSubmit: (body: ResultBody) => void };

export function ResultForm({ match, isSaving, error, onSubmit }: ResultFormProps): ReactElement {
  const { t } = useTranslation('results');
  const { getPartnerName, getMatchSummary } = useMatchText();
  const preferredSide = useMe().data?.profile?.side;
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { control, handleSubmit, formState } = useForm<ResultFormValues>({
    defaultValues: { sets: EMPTY_SETS, tags: [], sidePlayed: preferredSide === 'either' ? undefined : preferredSide },
  });
  const partnerName = getPartnerName(match);

  function submitValues({ sets, ...rating }: ResultFormValues): void {
    scrollRef.current?.scrollTo({ y: 0 });
    onSubmit({ ...rating, sets: match.result?.sets ?? parseSets(sets) ?? undefined });
  }

  function revealErrors(errors: FieldErrors<ResultFormValues>): void {
    if (errors.sets || errors.sidePlayed) scrollRef.current?.scrollTo({ y: 0 });
    else scrollRef.current?.scrollToEnd();
  }

  function saveForm(): void {
    Keyboard.dismiss();
    void handleSubmit(submitValues, revealErrors)();
  }

  return (
    <Screen
      title={t('title')}
      subtitle={getMatchSummary(match)}
      scrollRef={scrollRef}
      footer={<ResultBar match={match} control={control} isSaving={isSaving} onSave={saveForm} />}
    >
      <ErrorNotice error={error} />
      {match.result ? (
        <ScoreCard sets={match.result.sets} caption={t('enteredByPartner', { name: partnerName })} />
      ) : (
        <SetsField control={control} />
      )}
      <SidePlayedField control={control} />
      <RatingFields control={control} partnerName={partnerName} />
      {!match.result && <NotPlayedButton inviteId={match.inviteId} />}
      <DiscardGuard hasUnsavedInput={formState.isDirty && !isSaving} />
    </Screen>
  );
}
