import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GenderField, NameField, useProfileField } from '@/components/profile-fields';
import { ProfileEditor } from '@/components/profile/ProfileEditor';

function IdentityFields(): ReactElement {
  const displayName = useProfileField('displayName');
  const genderPreference = useProfileField('genderPreference');

  return (
    <>
      <NameField {...displayName} />
      <GenderField {...genderPreference} />
    </>
  );
}

export default function EditIdentityScreen(): ReactElement {
  const { t } = useTranslation('profile');

  return (
    <ProfileEditor title={t('sections.identity')}>
      <IdentityFields />
    </ProfileEditor>
  );
}
