import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useExclusionPages } from '@/api/exclusions';
import { EmptyState, navigateBack, Notice, PagedList } from '@/components/ui';
import type { ExclusionCode } from '@/lib/exclusionCodes';

import { CODE_APPEARANCES } from './codeAppearances';
import { ExclusionRow } from './ExclusionRow';

export function ExclusionList({ code }: { code: ExclusionCode }): ReactElement {
  const { t } = useTranslation('resolution');
  const query = useExclusionPages(code);

  return (
    <PagedList
      isGrouped
      query={query}
      items={query.data?.pages.flatMap((page) => page.exclusions) ?? []}
      getKey={(exclusion) => exclusion.candidate.id}
      renderItem={(exclusion) => <ExclusionRow exclusion={exclusion} />}
      header={<Notice icon={CODE_APPEARANCES[code].icon} message={t(`rules.${code}`)} />}
      empty={
        <EmptyState
          icon="checkmark"
          title={t('list.empty')}
          action={{ label: t('list.back'), onPress: navigateBack }}
        />
      }
    />
  );
}
