import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, type ReactElement } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSaveCourts, type Court } from '@/api/portal';
import { EditorScreen } from '@/components/forms/EditorScreen';
import { Button, EmptyState, Text } from '@/components/ui';
import { courtsFormSchema, createNextCourt, MAX_COURT_COUNT, type CourtsForm } from '@/lib/portalForms';

import { CourtCard } from './CourtCard';

export function CourtsEditor({ courts }: { courts: Court[] }): ReactElement {
  const { t } = useTranslation(['portal', 'player']);
  const saveCourts = useSaveCourts();
  const { control, formState, getValues, handleSubmit, reset } = useForm<CourtsForm>({
    resolver: zodResolver(courtsFormSchema),
    defaultValues: { courts },
  });
  const { fields, append, remove } = useFieldArray({ control, name: 'courts' });
  const { isDirty } = formState;

  // The form may have opened on a cached list. It follows the fetched one until the admin edits it.
  const loadedCourts = useRef(courts);
  useEffect(() => {
    if (isDirty || loadedCourts.current === courts) return;
    loadedCourts.current = courts;
    reset({ courts });
  }, [courts, isDirty, reset]);

  return (
    <EditorScreen
      title={t('courts.title')}
      subtitle={t('player:courtCount', { count: fields.length })}
      submitLabel={t('courts.save')}
      successMessage={t('courts.saved')}
      isDirty={isDirty}
      mutation={saveCourts}
      onSubmit={handleSubmit((form) => saveCourts.mutate(form))}
    >
      {fields.length === 0 ? (
        <EmptyState icon="grid" title={t('courts.empty')} message={t('courts.hint')} />
      ) : (
        <Text color="textSecondary">{t('courts.hint')}</Text>
      )}
      {fields.map((field, index) => (
        <CourtCard key={field.id} control={control} index={index} onRemove={() => remove(index)} />
      ))}
      <Button
        variant="secondary"
        icon="add"
        label={t('courts.add')}
        disabled={fields.length >= MAX_COURT_COUNT}
        onPress={() => append(createNextCourt(getValues('courts')), { shouldFocus: false })}
      />
    </EditorScreen>
  );
}
