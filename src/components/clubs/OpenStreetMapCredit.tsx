import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Club } from '@/api/clubs';
import { TextLink } from '@/components/ui';

const COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

/** The attribution that the ODbL requires. Renders nothing when none of `clubs` was imported. */
export function OpenStreetMapCredit({ clubs }: { clubs: readonly Club[] }): ReactElement | null {
  const { t } = useTranslation('onboarding');
  if (!clubs.some((club) => club.isImported)) return null;
  return (
    <TextLink role="link" color="textSecondary" label={t('clubs.credit')} onPress={() => openURL(COPYRIGHT_URL)} />
  );
}
