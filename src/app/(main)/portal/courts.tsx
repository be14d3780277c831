import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCourts } from '@/api/portal';
import { QueryScreen } from '@/components/forms/QueryScreen';
import { CourtsEditor } from '@/components/portal/CourtsEditor';

export default function CourtsScreen(): ReactElement {
  const { t } = useTranslation('portal');
  const query = useCourts();

  return (
    <QueryScreen title={t('courts.title')} query={query}>
      {(courts) => <CourtsEditor courts={courts} />}
    </QueryScreen>
  );
}
