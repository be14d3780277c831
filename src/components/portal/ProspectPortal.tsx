import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLatestClubRequest } from '@/api/portal';
import { QueryScreen } from '@/components/forms/QueryScreen';

import { ClubRequestEditor } from './ClubRequestEditor';
import { ClubRequestStatus } from './ClubRequestStatus';

/** The portal of a player who is not a club's admin. */
export function ProspectPortal(): ReactElement {
  const { t } = useTranslation('portal');
  const query = useLatestClubRequest();

  return (
    <QueryScreen title={t('title')} query={query}>
      {(request) =>
        request?.status === 'new' ? (
          <ClubRequestStatus request={request} />
        ) : (
          <ClubRequestEditor rejectedRequest={request?.status === 'rejected' ? request : undefined} />
        )
      }
    </QueryScreen>
  );
}
