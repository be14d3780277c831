import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, Stack, Text } from '@/components/ui';

export function SuggestionsHeading(): ReactElement {
  const { t } = useTranslation('today');

  return (
    <Row>
      <Stack flex>
        <Text role="heading" variant="heading">
          {t('title')}
        </Text>
      </Stack>
    </Row>
  );
}
