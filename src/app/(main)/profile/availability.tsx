import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AvailabilityField, useProfileField } from '@/components/profile-fields';
import { ProfileEditor } from '@/components/profile/ProfileEditor';

function AvailabilityGrid(): ReactElement {
  const availability = useProfileField('availability');
  return <AvailabilityField {...availability} />;
}

export default function EditAvailabilityScreen(): ReactElement {
  const { t } = useTranslation('profile');

  return (
    <ProfileEditor title={t('sections.availability')}>
      <AvailabilityGrid />
    </ProfileEditor>
  );
}
