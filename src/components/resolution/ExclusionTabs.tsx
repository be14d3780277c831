import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Notice, SegmentedControl } from '@/components/ui';
import { DOWN_RANKED_CODES, EXCLUDED_CODES } from '@/lib/exclusionCodes';

import { ExclusionGroup } from './ExclusionGroup';

const TABS = ['excluded', 'downRanked'] as const;
const CODES_BY_TAB = { excluded: EXCLUDED_CODES, downRanked: DOWN_RANKED_CODES };

export function ExclusionTabs({ resolution }: { resolution: Schemas['Resolution'] }): ReactElement {
  const { t } = useTranslation('resolution');
  const [tab, setTab] = useState<(typeof TABS)[number]>('excluded');
  const codes = CODES_BY_TAB[tab].filter((code) => resolution.countsByCode[code] > 0);

  return (
    <>
      <SegmentedControl
        role="tab"
        label={t('tabs.label')}
        options={TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {codes.length === 0 && <Notice icon="checkmark-circle" message={t(`emptyTabs.${tab}`)} />}
      {codes.map((code) => (
        <ExclusionGroup key={code} code={code} resolution={resolution} />
      ))}
    </>
  );
}
