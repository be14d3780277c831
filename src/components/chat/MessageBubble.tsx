import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Stack, Text } from '@/components/ui';
import { useDateFormat } from '@/i18n/useDateFormat';
import type { MessageRow } from '@/lib/chatMessages';
import { borderWidths, colors, radii, spacing } from '@/theme';

import { MessageStatus } from './MessageStatus';

type MessageBubbleProps = MessageRow & { partnerName: string; canRetry: boolean };

export const MessageBubble = memo(function MessageBubble({
  partnerName,
  canRetry,
  ...row
}: MessageBubbleProps): ReactElement {
  const { t } = useTranslation('chat');
  const { formatRelativeDate } = useDateFormat();
  const { text, isOwn } = row;
  const isFailed = row.status === 'failed';
  const label = isOwn ? t('message.own', { text }) : t('message.partner', { name: partnerName, text });

  return (
    <Stack gap="xs" align={isOwn ? 'flex-end' : 'flex-start'} style={row.isLastOfGroup ? styles.groupEnd : styles.row}>
      {row.isFirstOfDay && (
        <Text variant="overline" color="textSecondary" style={styles.day}>
          {formatRelativeDate(row.createdAt)}
        </Text>
      )}
      <View style={[styles.bubble, isOwn ? styles.own : styles.partner, isFailed && styles.failed]}>
        <Text selectable testID="message-text" aria-label={label} color={isOwn && !isFailed ? 'onPrimary' : 'text'}>
          {text}
        </Text>
      </View>
      {row.isLastOfGroup && <MessageStatus row={row} canRetry={canRetry} />}
    </Stack>
  );
});

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.xs },
  groupEnd: { paddingBottom: spacing.sm },
  day: { alignSelf: 'center', paddingVertical: spacing.sm },
  bubble: { maxWidth: '80%', paddingVertical: spacing.sm, paddingHorizontal: spacing.md, borderRadius: radii.lg },
  own: { backgroundColor: colors.primary, borderBottomRightRadius: radii.xs },
  partner: { backgroundColor: colors.card, borderBottomLeftRadius: radii.xs },
  failed: { backgroundColor: colors.dangerTint, borderWidth: borderWidths.thin, borderColor: colors.danger },
});
