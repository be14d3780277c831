import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { maxFontScales, sizes, spacing } from '@/theme';

import { BackButton } from './BackButton';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

export type ScreenHeaderProps = {
  title?: string;
  subtitle?: string;
  /** Sits between the back button and the title, and makes the title smaller. */
  leading?: ReactNode;
  trailing?: ReactNode;
};

export function ScreenHeader({ title, subtitle, leading, trailing }: ScreenHeaderProps): ReactElement {
  return (
    <Row gap="md" style={styles.header}>
      <BackButton />
      {leading}
      <Stack flex>
        {!!title && (
          <Text
            role="heading"
            variant={leading ? 'subheading' : 'title'}
            numberOfLines={2}
            maxFontSizeMultiplier={maxFontScales.fixed}
          >
            {title}
          </Text>
        )}
        {!!subtitle && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </Stack>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
