import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from './Icon';
import { Row } from './Row';

export const STAR_VALUES = [1, 2, 3, 4, 5] as const;

export function Stars({ value }: { value: number }): ReactElement {
  const { t } = useTranslation('ui');

  return (
    <Row accessible role="img" aria-label={t('stars', { count: value })} gap="xxs">
      {STAR_VALUES.map((star) => (
        <Icon key={star} name={star <= Math.round(value) ? 'star' : 'star-outline'} size="sm" color="star" />
      ))}
    </Row>
  );
}
