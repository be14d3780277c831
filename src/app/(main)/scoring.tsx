import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FACTOR_ICONS } from '@/components/partners/factorIcons';
import { CODE_APPEARANCES } from '@/components/resolution/codeAppearances';
import { WeightsHero } from '@/components/resolution/WeightsHero';
import { ListRow, RowGroup, Screen, SectionLabel } from '@/components/ui';
import { EXCLUDED_CODES } from '@/lib/exclusionCodes';
import { FACTOR_WEIGHTS, FACTORS } from '@/lib/factors';

export default function ScoringScreen(): ReactElement {
  const { t } = useTranslation(['resolution', 'partners']);

  return (
    <Screen title={t('scoring.title')}>
      <WeightsHero />
      <SectionLabel label={t('scoring.factorsLabel')} />
      <RowGroup>
        {FACTORS.map((factor) => (
          <ListRow
            key={factor}
            icon={FACTOR_ICONS[factor]}
            title={t('scoring.weight', { factor: t(`partners:factors.${factor}`), weight: FACTOR_WEIGHTS[factor] })}
            subtitle={t(`scoring.factors.${factor}`)}
          />
        ))}
      </RowGroup>
      <SectionLabel label={t('scoring.exclusionsLabel')} />
      <RowGroup>
        {EXCLUDED_CODES.map((code) => (
          <ListRow key={code} {...CODE_APPEARANCES[code]} title={t(`codes.${code}`)} subtitle={t(`rules.${code}`)} />
        ))}
      </RowGroup>
      <SectionLabel label={t('scoring.orderLabel')} />
      <RowGroup>
        <ListRow icon="sunny" title={t('scoring.daily.title')} subtitle={t('scoring.daily.text')} />
        <ListRow icon="star" tone="premium" title={t('scoring.priority.title')} subtitle={t('scoring.priority.text')} />
      </RowGroup>
    </Screen>
  );
}
