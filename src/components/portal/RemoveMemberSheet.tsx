import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRemoveMember, type Member } from '@/api/portal';
import { DestructiveSheet } from '@/components/forms/DestructiveSheet';
import type { SheetVisibility } from '@/components/forms/useSheetTarget';

export function RemoveMemberSheet({ member, ...sheetProps }: { member: Member } & SheetVisibility): ReactElement {
  const { t } = useTranslation('portal');
  const name = member.firstName;

  return (
    <DestructiveSheet
      {...sheetProps}
      mutation={useRemoveMember()}
      targetId={member.id}
      title={t('removeMember.title', { name })}
      message={t(member.premiumGranted ? 'removeMember.premiumMessage' : 'removeMember.message', { name })}
      confirmLabel={t('removeMember.confirm')}
      successMessage={t('removeMember.done', { name })}
    />
  );
}
