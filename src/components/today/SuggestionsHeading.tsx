import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, Stack, Text } from '@/components/ui';

import { InviteAllowanceTag } from './InviteAllowanceTag';

export function SuggestionsHeading(): ReactElement {
  const { t } = useTranslation('today');

  return (
    <Row>
      <Stack flex>
        <Text role="heading" variant="heading">
          {t('title')}
        </Text>
      </Stack>
      <InviteAllowanceTag />
    </Row>
  );
}
