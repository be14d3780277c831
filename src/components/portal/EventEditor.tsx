import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSaveEvent, type ClubEvent } from '@/api/events';
import { EditorScreen } from '@/components/forms/EditorScreen';
import { FormTextField } from '@/components/forms/FormTextField';
import { Notice } from '@/components/ui';
import { createDefaultEventForm, EVENT_TITLE_MAX_LENGTH, eventFormSchema, type EventForm } from '@/lib/eventForm';

import { CapacityField } from './CapacityField';
import { LevelRangeField } from './LevelRangeField';
import { ScheduleField } from './ScheduleField';

type EventEditorProps = {
  title: string;
  club: ClubEvent['club'];
  /** The event to edit. Omitted for a new one. */
  event?: ClubEvent;
};

function convertToForm({ title, start, end, minLevel, maxLevel, capacity }: ClubEvent): EventForm {
  return { title, start: new Date(start), end: new Date(end), minLevel, maxLevel, capacity };
}

export function EventEditor({ title, club, event }: EventEditorProps): ReactElement {
  const { t } = useTranslation('portal');
  const saveEvent = useSaveEvent(event?.id);
  const { control, formState, handleSubmit } = useForm<EventForm>({
    resolver: zodResolver(eventFormSchema),
    defaultValues: event ? convertToForm(event) : createDefaultEventForm(club.timeZone),
    // A cached event is replaced by the fetched one, except in the fields that the admin has already changed.
    values: event && convertToForm(event),
    resetOptions: { keepDirtyValues: true },
  });
  const signupCount = event?.signupCount ?? 0;
  const isRescheduled = Boolean(formState.dirtyFields.start || formState.dirtyFields.end);

  return (
    <EditorScreen
      title={title}
      subtitle={club.name}
      submitLabel={t(event ? 'eventForm.save' : 'eventForm.publish')}
      successMessage={t(event ? 'eventForm.saved' : 'eventForm.published')}
      isDirty={formState.isDirty}
      mutation={saveEvent}
      onSubmit={handleSubmit((form) => saveEvent.mutate(form))}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('eventForm.title')}
        placeholder={t('eventForm.titlePlaceholder')}
        errorText={t('eventForm.titleError')}
        maxLength={EVENT_TITLE_MAX_LENGTH}
        returnKeyType="done"
      />
      <ScheduleField control={control} timeZone={club.timeZone} />
      {isRescheduled && signupCount > 0 && (
        <Notice tone="club" icon="notifications" message={t('eventForm.rescheduleNotice', { count: signupCount })} />
      )}
      <CapacityField control={control} signupCount={signupCount} />
      <LevelRangeField control={control} />
    </EditorScreen>
  );
}
