import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ExclusionList } from '@/components/resolution/ExclusionList';
import { Screen } from '@/components/ui';
import { isExclusionCode } from '@/lib/exclusionCodes';

export default function ExclusionListScreen(): ReactElement {
  const { t } = useTranslation('resolution');
  const { code } = useLocalSearchParams<{ code: string }>();

  if (!isExclusionCode(code)) return <Redirect href="/resolution" />;
  return (
    <Screen title={t(`codes.${code}`)} subtitle={t('list.subtitle')} body="list">
      <ExclusionList code={code} />
    </Screen>
  );
}
