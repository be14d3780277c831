import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { maxFontScales, spacing } from '@/theme';

import { Stack } from './Stack';
import { Text } from './Text';

type PageTitleProps = { title: string; subtitle: string };

/** The large heading that opens the body of a step in a flow. */
export function PageTitle({ title, subtitle }: PageTitleProps): ReactElement {
  return (
    <Stack gap="xs" style={styles.title}>
      <Text role="heading" variant="display" maxFontSizeMultiplier={maxFontScales.fixed}>
        {title}
      </Text>
      <Text color="textSecondary">{subtitle}</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  title: { paddingBottom: spacing.xs },
});
