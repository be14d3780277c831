import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePortalOverview } from '@/api/portal';
import { EventEditor } from '@/components/portal/EventEditor';
import { QueryScreen } from '@/components/portal/QueryScreen';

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
