import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { colors, motion, radii, shadows, spacing } from '@/theme';

import { SheetHeader } from './SheetHeader';
import { useAnimatedNumber } from './useAnimatedNumber';

const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 800;

export type SheetProps = {
  isVisible: boolean;
  onClose: () => void;
  /** Called once the sheet has left the screen. */
  onClosed?: () => void;
  title: string;
  subtitle?: string;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
};

export function SheetPanel({
  isVisible,
  onClose,
  onClosed,
  title,
  subtitle,
  footer,
  children,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const safeAreaPadding = { paddingBottom: insets.bottom + spacing.lg };
  const openProgress = useAnimatedNumber(isVisible ? 1 : 0, motion.transitionMs);
  const dragOffset = useSharedValue(0);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }));
  const panelStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openProgress.get()) * height + dragOffset.get() }],
  }));

  const reportClosed = useEffectEvent(() => onClosed?.());
  useEffect(() => () => reportClosed(), []);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
      dragOffset.set(withTiming(0, { duration: motion.transitionMs }));
    });

  return (
    <View aria-hidden={!isVisible} style={[styles.root, { pointerEvents: isVisible ? 'auto' : 'none' }]}>
      <Animated.View style={[styles.scrim, scrimStyle]}>
        <Pressable aria-hidden accessible={false} tabIndex={-1} onPress={onClose} style={styles.root} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.positioner, { paddingTop: insets.top + spacing.xl }]}
      >
        <Animated.View onAccessibilityEscape={onClose} style={[styles.panel, panelStyle]}>
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <SheetHeader title={title} subtitle={subtitle} onClose={onClose} />
            </View>
          </GestureDetector>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scroll}
            contentContainerStyle={[styles.content, !footer && safeAreaPadding]}
          >
            {children}
          </ScrollView>
          {!!footer && <View style={[styles.footer, safeAreaPadding]}>{footer}</View>}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  positioner: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.card,
    ...shadows.sheet,
  },
  scroll: { flexGrow: 0 },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  footer: { gap: spacing.sm, paddingTop: spacing.xs, paddingHorizontal: spacing.gutter },
});
