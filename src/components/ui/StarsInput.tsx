import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes } from '@/theme';

import { Icon } from './Icon';
import { Row } from './Row';
import { STAR_VALUES } from './Stars';
import { Touchable } from './Touchable';

type StarsInputProps = { label: string; value: number | null | undefined; onChange: (stars: number) => void };

export function StarsInput({ label, value, onChange }: StarsInputProps): ReactElement {
  const { t } = useTranslation('ui');

  return (
    <Row role="radiogroup" aria-label={label} gap="xs" justify="center">
      {STAR_VALUES.map((star) => (
        <Touchable
          key={star}
          role="radio"
          aria-label={t('stars', { count: star })}
          aria-checked={star === value}
          hasHaptic
          onPress={() => onChange(star)}
          style={styles.star}
        >
          <Icon name={star <= (value ?? 0) ? 'star' : 'star-outline'} size="xl" color="star" />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  star: { width: sizes.touchTarget, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
});
