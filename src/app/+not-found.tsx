import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CenteredScreen } from '@/components/app/CenteredScreen';
import { EmptyState, navigateToStart } from '@/components/ui';

export default function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <CenteredScreen>
      <EmptyState
        title={t('notFound.title')}
        message={t('notFound.message')}
        action={{ label: t('notFound.action'), onPress: navigateToStart }}
      />
    </CenteredScreen>
  );
}
