import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PortalOverview } from '@/api/portal';
import { Row, StatTile } from '@/components/ui';

const STATS = [
  { key: 'memberCount', tone: 'primary' },
  { key: 'premiumMemberCount', tone: 'premium' },
  { key: 'openEventCount', tone: 'club' },
] as const;

export function PortalStats({ overview }: { overview: PortalOverview | undefined }): ReactElement {
  const { t } = useTranslation('portal');

  return (
    <Row>
      {STATS.map(({ key, tone }) => (
        <StatTile
          key={key}
          tone={tone}
          value={overview?.[key] ?? '–'}
          label={t(`stats.${key}`, { count: overview?.[key] ?? 0 })}
        />
      ))}
    </Row>
  );
}
