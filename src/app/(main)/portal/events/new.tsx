import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePortalOverview } from '@/api/portal';
import { QueryScreen } from '@/components/forms/QueryScreen';
import { EventEditor } from '@/components/portal/EventEditor';

export default function NewEventScreen(): ReactElement {
  const { t } = useTranslation('portal');
  const query = usePortalOverview();
  const title = t('eventForm.newTitle');

  return (
    <QueryScreen title={title} query={query}>
      {({ club }) => <EventEditor title={title} club={club} />}
    </QueryScreen>
  );
}
