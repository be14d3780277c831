import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '@/theme';

import { BackButton } from './BackButton';
import type { CourtMotifPlacement } from './CourtMotif';
import { GreenSurface } from './GreenSurface';
import { Row } from './Row';

type HeroHeaderProps = {
  /** Replaces the back button. */
  leading?: ReactNode;
  trailing?: ReactNode;
  motif?: CourtMotifPlacement;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** A green header that extends under the status bar. Pass it as the `hero` of a `Screen`. */
export function HeroHeader({
  leading = <BackButton variant="onPrimary" />,
  trailing,
  motif,
  style,
  children,
}: HeroHeaderProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <GreenSurface motif={motif} style={[styles.header, { paddingTop: insets.top + spacing.md }, style]}>
      {isFocused && <StatusBar style="light" />}
      <Row justify="space-between">
        <View>{leading}</View>
        {trailing}
      </Row>
      {children}
    </GreenSurface>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xl,
    borderBottomLeftRadius: radii.xl,
    borderBottomRightRadius: radii.xl,
  },
});
