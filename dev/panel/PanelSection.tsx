import type { ReactElement, ReactNode } from 'react';

import { ChipRow, Stack, Text } from '@/components/ui';

export function PanelSection({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Stack gap="xs">
      <Text role="heading" variant="overline" color="textSecondary">
        {title}
      </Text>
      <ChipRow>{children}</ChipRow>
    </Stack>
  );
}
