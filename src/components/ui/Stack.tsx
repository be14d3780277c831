import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';

export type StackProps = ViewProps & {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  flex?: boolean;
};

/** A column with a gap from the spacing scale. */
export function Stack({ gap, align, justify, flex = false, style, ...viewProps }: StackProps): ReactElement {
  return (
    <View
      style={[{ gap: gap && spacing[gap], alignItems: align, justifyContent: justify }, flex && { flex: 1 }, style]}
      {...viewProps}
    />
  );
}
