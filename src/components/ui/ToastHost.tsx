import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToastStore } from '@/store/toast';
import { colors, radii, shadows, sizes, spacing } from '@/theme';

import { Icon } from './Icon';
import { RiseIn } from './RiseIn';
import { Text } from './Text';
import { TextLink } from './TextLink';
import { useAnnouncement } from './useAnnouncement';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
const BOTTOM_BAR_CLEARANCE = sizes.button + spacing.xxl;
const ICONS = { success: 'checkmark-circle', error: 'alert-circle', info: 'information-circle' } as const;

/** Draws the current toast. The root layout mounts one, and a full-screen modal another, which takes over. */
export function ToastHost({ isInModal = false }: { isInModal?: boolean }): ReactElement | null {
  const toast = useToastStore((state) => (state.isModalHostMounted === isInModal ? state.toast : null));
  const insets = useSafeAreaInsets();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!isInModal) return undefined;
    useToastStore.setState({ isModalHostMounted: true });
    return () => useToastStore.setState({ isModalHostMounted: false });
  }, [isInModal]);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(hideToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, tone = 'success', action } = toast;

  const position = isInModal ? { top: insets.top + spacing.md } : { bottom: insets.bottom + BOTTOM_BAR_CLEARANCE };

  function handleAction(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <KeyboardStickyView style={[styles.host, position]}>
      <RiseIn key={message} style={[styles.toast, tone === 'error' && styles.error]}>
        <Icon name={ICONS[tone]} color={tone === 'error' ? 'onPrimary' : 'highlight'} />
        <View accessible role="alert" style={styles.message}>
          <Text variant="captionStrong" color="onPrimary">
            {message}
          </Text>
        </View>
        {action && (
          <TextLink label={action.label} color={tone === 'error' ? 'onPrimary' : 'highlight'} onPress={handleAction} />
        )}
      </RiseIn>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: spacing.gutter, right: spacing.gutter, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.text,
    pointerEvents: 'box-none',
    ...shadows.hero,
  },
  error: { backgroundColor: colors.danger },
  message: { flex: 1, paddingVertical: spacing.md, pointerEvents: 'none' },
});
