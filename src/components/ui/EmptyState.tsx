import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing, type Tone } from '@/theme';

import { Button, type ButtonAction } from './Button';
import { CourtIllustration } from './CourtIllustration';
import type { IconName } from './Icon';
import { RiseIn } from './RiseIn';
import { Stack } from './Stack';
import { Text } from './Text';
import { useIsShortScreen } from './useIsShortScreen';

type EmptyStateProps = {
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** The state follows other content, so a short screen leaves out its illustration. */
  isBelowContent?: boolean;
  action?: ButtonAction;
  secondaryAction?: ButtonAction;
};

export function EmptyState({
  title,
  message,
  icon = 'tennisball',
  tone = 'primary',
  isBelowContent = false,
  action,
  secondaryAction,
}: EmptyStateProps): ReactElement {
  const isCompact = useIsShortScreen() && isBelowContent;

  return (
    <RiseIn style={[styles.state, isCompact && styles.compact]}>
      {!isCompact && <CourtIllustration icon={icon} tone={tone} />}
      <Stack gap="xs">
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {!!message && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </Stack>
      <Stack gap="xs" style={styles.actions}>
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="ghost" size="sm" {...secondaryAction} />}
      </Stack>
    </RiseIn>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.xl, paddingHorizontal: spacing.lg },
  compact: { paddingVertical: spacing.sm },
  actions: { minWidth: '60%', maxWidth: '100%' },
});
