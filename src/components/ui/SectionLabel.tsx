import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Row } from './Row';
import { Text } from './Text';

type SectionLabelProps = { label: string; trailing?: ReactNode };

export function SectionLabel({ label, trailing }: SectionLabelProps): ReactElement {
  return (
    <Row style={styles.row}>
      <Text role="heading" variant="overline" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.xs },
  label: { flex: 1 },
});
