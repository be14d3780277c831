import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing, tones, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

type TagProps = { label: string; tone?: Tone; icon?: IconName };

export function Tag({ label, tone = 'primary', icon }: TagProps): ReactElement {
  const { foreground, background } = tones[tone];

  return (
    <Row gap="xs" style={[styles.tag, { backgroundColor: colors[background] }]}>
      {icon && <Icon name={icon} size="xs" color={foreground} />}
      <Text variant="microStrong" color={foreground} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    minHeight: sizes.tag,
    maxWidth: '100%',
    paddingVertical: spacing.xxs,
    paddingHorizontal: spacing.sm + spacing.xxs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
