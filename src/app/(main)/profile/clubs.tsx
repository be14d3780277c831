import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClubsField, DistanceField, useProfileField } from '@/components/profile-fields';
import { ProfileEditor } from '@/components/profile/ProfileEditor';

function ClubFields(): ReactElement {
  const maxDistanceKm = useProfileField('maxDistanceKm');
  const clubs = useProfileField('clubs');
  const position = useProfileField('position');

  return (
    <>
      <DistanceField {...maxDistanceKm} hasLabel={false} />
      <ClubsField {...clubs} position={position.value} onPositionChange={position.onChange} />
    </>
  );
}

export default function EditClubsScreen(): ReactElement {
  const { t } = useTranslation('profile');

  return (
    <ProfileEditor title={t('sections.clubs')}>
      <ClubFields />
    </ProfileEditor>
  );
}
