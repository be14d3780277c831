import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEventDetail } from '@/api/events';
import { QueryScreen } from '@/components/forms/QueryScreen';
import { EventEditor } from '@/components/portal/EventEditor';

export default function EditEventScreen(): ReactElement {
  const { t } = useTranslation('portal');
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useEventDetail(id);
  const title = t('eventForm.editTitle');

  return (
    <QueryScreen title={title} query={query}>
      {({ event }) => <EventEditor title={title} club={event.club} event={event} />}
    </QueryScreen>
  );
}
