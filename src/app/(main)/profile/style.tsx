import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PlayFields } from '@/components/profile-fields';
import { ProfileEditor } from '@/components/profile/ProfileEditor';

export default function EditStyleScreen(): ReactElement {
  const { t } = useTranslation('profile');

  return (
    <ProfileEditor title={t('sections.style')}>
      <PlayFields />
    </ProfileEditor>
  );
}
