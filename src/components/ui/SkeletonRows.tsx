import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes } from '@/theme';

import { Row } from './Row';
import { RowGroup } from './RowGroup';
import { Skeleton } from './Skeleton';
import { Stack } from './Stack';

export function SkeletonRows({ count = 5 }: { count?: number }): ReactElement {
  return (
    <RowGroup>
      {Array.from({ length: count }, (_, index) => (
        <Row key={index} gap="md" style={styles.row}>
          <Skeleton width={sizes.avatar.sm} height={sizes.avatar.sm} radius="pill" />
          <Stack flex gap="sm">
            <Skeleton width="40%" />
            <Skeleton width="70%" />
          </Stack>
        </Row>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.row },
});
