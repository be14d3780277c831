import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/theme';

import { OfflineBanner } from './OfflineBanner';
import { ScreenFocusContext } from './screenFocus';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { ScrollBody, type ScrollBodyProps } from './ScrollBody';

type ScreenProps = ScreenHeaderProps & {
  /** Replaces the standard header, and stays fixed. `null` removes it. */
  header?: ReactNode;
  /** A `HeroHeader` that replaces the header and scrolls with the content. */
  hero?: ReactNode;
  /** A `BottomBar`, kept above the keyboard. */
  footer?: ReactNode;
  /** `list` leaves scrolling and padding to the child, such as a `PagedList`. */
  body?: 'scroll' | 'list';
  onRefresh?: () => Promise<unknown>;
  scrollRef?: ScrollBodyProps['scrollRef'];
  children: ReactNode;
};

export function Screen({
  header,
  hero,
  footer,
  body = 'scroll',
  onRefresh,
  scrollRef,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <ScreenFocusContext value={isFocused}>
      <View style={[styles.screen, { paddingLeft: insets.left, paddingRight: insets.right }]}>
        {!hero && (
          <View style={{ paddingTop: insets.top + spacing.md }}>
            {header === undefined ? <ScreenHeader {...headerProps} /> : header}
            <OfflineBanner style={styles.banner} />
          </View>
        )}
        {body === 'scroll' ? (
          <ScrollBody scrollRef={scrollRef} hero={hero} footer={footer} onRefresh={onRefresh}>
            {children}
          </ScrollBody>
        ) : (
          <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.body}>
            {hero}
            <View style={styles.body}>{children}</View>
            {footer}
          </KeyboardAvoidingView>
        )}
      </View>
    </ScreenFocusContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  banner: { marginHorizontal: spacing.gutter, marginBottom: spacing.sm },
  body: { flex: 1 },
});
