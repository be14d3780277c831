import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar, Row, Stack, Text } from '@/components/ui';
import { spacing } from '@/theme';

type InviteHeadlineProps = {
  partnerId: string;
  name: string;
  isDeleted?: boolean;
  time: string;
  venue: string;
  tag: ReactNode;
  trailing?: ReactNode;
};

/** Who, when and where: the top of every invite card. */
export function InviteHeadline({
  partnerId,
  name,
  isDeleted = false,
  time,
  venue,
  tag,
  trailing,
}: InviteHeadlineProps): ReactElement {
  return (
    <Row gap="md">
      <Avatar id={partnerId} name={isDeleted ? null : name} />
      <Stack flex gap="xxs" accessible>
        <Row wrap gap="xs">
          <Text variant="subheading" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          {tag}
        </Row>
        <Stack>
          <Text variant="captionStrong">{time}</Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {venue}
          </Text>
        </Stack>
      </Stack>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1, paddingRight: spacing.xs },
});
