import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { SelectableCard, type SelectableCardProps } from './SelectableCard';
import { Stack } from './Stack';
import { Text } from './Text';

type OptionCardProps = Omit<SelectableCardProps, 'children'> & {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** `tile` puts the icon above the text and shares the width of a row. */
  layout?: 'row' | 'tile';
};

export function OptionCard({
  title,
  subtitle,
  icon,
  leading,
  layout = 'row',
  style,
  ...cardProps
}: OptionCardProps): ReactElement {
  const symbol = icon ? <Icon name={icon} color="primary" /> : leading;
  const checkmark = cardProps.isSelected && <Icon name="checkmark-circle" color="primary" />;
  const text = (
    <>
      <Text variant="bodyStrong">{title}</Text>
      {!!subtitle && (
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      )}
    </>
  );

  if (layout === 'tile') {
    return (
      <SelectableCard {...cardProps} style={[styles.tile, style]}>
        <Row justify="space-between">
          {symbol}
          {checkmark}
        </Row>
        <Stack style={styles.tileText}>{text}</Stack>
      </SelectableCard>
    );
  }
  return (
    <SelectableCard {...cardProps} style={[styles.row, style]}>
      {symbol}
      <Stack flex>{text}</Stack>
      {checkmark}
    </SelectableCard>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: spacing.sm },
  tileText: { marginRight: -spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
