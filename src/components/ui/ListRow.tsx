import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing, type ColorName, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export type ListRowProps = {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Sits outside the pressable area, so it can be a control. */
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  'aria-label'?: string;
};

export function ListRow({
  title,
  subtitle,
  titleColor,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  hasChevron = !!onPress && !trailing,
  'aria-label': accessibleName,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      {leading}
      <Stack flex>
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </Stack>
      {hasChevron && <Icon name="chevron-forward" size="sm" color="textSecondary" />}
    </>
  );

  return (
    <Row>
      {onPress ? (
        <Touchable aria-label={accessibleName} onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <Row style={styles.content}>{content}</Row>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    paddingVertical: spacing.sm,
  },
});
