import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PartnerCard } from '@/api/partners';
import { ListRow, RowGroup, SectionLabel } from '@/components/ui';

export function SharedClubs({ clubs }: { clubs: PartnerCard['sharedClubs'] }): ReactElement {
  const { t } = useTranslation('partners');

  return (
    <>
      <SectionLabel label={t('clubs.title')} />
      <RowGroup>
        {clubs.map(({ id, name, city }) => (
          <ListRow key={id} icon="location" tone="club" title={name} subtitle={city} />
        ))}
        {clubs.length === 0 && (
          <ListRow icon="location-outline" tone="neutral" title={t('clubs.none')} subtitle={t('clubs.noneHint')} />
        )}
      </RowGroup>
    </>
  );
}
