import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

type SheetHeaderProps = { title: string; subtitle?: string; onClose: () => void };

export function SheetHeader({ title, subtitle, onClose }: SheetHeaderProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Stack gap="md" style={styles.header}>
      <View style={styles.handle} />
      <Row gap="md">
        <Stack flex>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          )}
        </Stack>
        <IconButton icon="close" variant="field" label={t('actions.close')} onPress={onClose} />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  handle: {
    alignSelf: 'center',
    width: sizes.touchTarget,
    height: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
});
