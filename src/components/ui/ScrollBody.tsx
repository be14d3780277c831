import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/theme';

import { OfflineBanner } from './OfflineBanner';
import { useRefreshControl } from './useRefreshControl';

export type ScrollBodyProps = {
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  hero?: ReactNode;
  footer?: ReactNode;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
};

export function ScrollBody({ scrollRef, hero, footer, onRefresh, children }: ScrollBodyProps): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const paddingBottom = spacing.xl + (footer ? 0 : insets.bottom);

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        onScroll={(event) => setIsScrolled(event.nativeEvent.contentOffset.y > spacing.md)}
        scrollEventThrottle={16}
        style={styles.scroll}
        contentContainerStyle={styles.container}
      >
        {hero}
        <View style={[styles.content, { paddingTop: hero ? spacing.md : spacing.xs, paddingBottom }]}>
          {!!hero && <OfflineBanner />}
          {children}
        </View>
      </KeyboardAwareScrollView>
      {!!hero && isScrolled && <View style={[styles.statusBarBackdrop, { height: insets.top }]} />}
      {!!footer && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.gutter },
  statusBarBackdrop: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.primary },
});
