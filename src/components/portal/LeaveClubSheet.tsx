import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLeaveClub, type Membership } from '@/api/memberships';
import { DestructiveSheet } from '@/components/forms/DestructiveSheet';
import type { SheetVisibility } from '@/components/forms/useSheetTarget';

export function LeaveClubSheet({
  membership,
  ...sheetProps
}: { membership: Membership } & SheetVisibility): ReactElement {
  const { t } = useTranslation('portal');
  const club = membership.club.name;

  return (
    <DestructiveSheet
      {...sheetProps}
      mutation={useLeaveClub()}
      targetId={membership.club.id}
      title={t('leave.title', { club })}
      message={t(membership.premiumGranted ? 'leave.premiumMessage' : 'leave.message')}
      confirmLabel={t('leave.confirm')}
      successMessage={t('leave.done', { club })}
    />
  );
}
