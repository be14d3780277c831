import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing } from '@/theme';

import { Button, type ButtonAction } from './Button';
import { GreenSurface } from './GreenSurface';
import { playSuccessHaptic } from './haptics';
import { Icon, type IconName } from './Icon';
import { RiseIn } from './RiseIn';
import { Stack } from './Stack';
import { Text } from './Text';
import { ToastHost } from './ToastHost';
import { useModalPresence } from './useModalPresence';

type ConfirmationProps = {
  isVisible: boolean;
  /** Called for Android back. */
  onClose: () => void;
  title: string;
  message?: string;
  icon?: IconName;
  primaryAction: ButtonAction;
  secondaryAction?: ButtonAction;
  children?: ReactNode;
};

/** The full-screen green confirmation of an accepted invite, a saved result or a purchase. */
export function Confirmation({
  isVisible,
  onClose,
  title,
  message,
  icon = 'checkmark',
  primaryAction,
  secondaryAction,
  children,
}: ConfirmationProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  const isMounted = useModalPresence(isVisible);
  if (!isMounted || !isVisible) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onShow={playSuccessHaptic}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <GreenSurface
        motif="page"
        style={[styles.surface, { paddingTop: insets.top, paddingBottom: insets.bottom + spacing.lg }]}
      >
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <RiseIn style={styles.halo}>
            <View style={styles.ball}>
              <Icon name={icon} size="xl" color="primaryDark" />
            </View>
          </RiseIn>
          <RiseIn index={1} style={styles.text}>
            <Text role="heading" variant="display" color="onPrimary" align="center">
              {title}
            </Text>
            {!!message && (
              <Text color="onPrimarySecondary" align="center">
                {message}
              </Text>
            )}
          </RiseIn>
          {!!children && (
            <RiseIn index={2} style={styles.text}>
              {children}
            </RiseIn>
          )}
        </ScrollView>
        <Stack gap="sm" style={styles.actions}>
          <Button variant="lime" {...primaryAction} />
          {secondaryAction && <Button variant="onPrimary" {...secondaryAction} />}
        </Stack>
      </GreenSurface>
      <ToastHost isInModal />
    </Modal>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xl, padding: spacing.xl },
  halo: { alignSelf: 'center', padding: spacing.md, borderRadius: radii.pill, backgroundColor: colors.onPrimaryFill },
  ball: {
    width: sizes.ring.lg,
    height: sizes.ring.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.highlight,
  },
  text: { gap: spacing.sm },
  actions: { paddingHorizontal: spacing.xl },
});
