import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Stack } from '@/components/ui';

/** The notices below a row. The empty last child adds a gap above the divider only when a notice is rendered. */
export function RowNotices({ children }: { children: ReactNode }): ReactElement {
  return (
    <Stack gap="md">
      {children}
      <View />
    </Stack>
  );
}
