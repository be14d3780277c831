import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/api/types';
import { Badge, Icon, Text, Touchable } from '@/components/ui';
import { colors, radii, sizes, spacing } from '@/theme';

type ChatPreviewRowProps = { inviteId: string; name: string; preview: Schemas['ChatPreview'] };

export function ChatPreviewRow({
  inviteId,
  name,
  preview: { lastMessage, unreadCount },
}: ChatPreviewRowProps): ReactElement {
  const { t } = useTranslation('invites');
  const isUnread = unreadCount > 0;
  const text = lastMessage?.isOwn ? t('chat.ownMessage', { text: lastMessage.text }) : lastMessage?.text;

  return (
    <Touchable
      aria-label={[t('chat.with', { name }), isUnread && t('chat.unread', { count: unreadCount }), text]
        .filter(Boolean)
        .join(', ')}
      onPress={() => router.push(`/chat/${inviteId}`)}
      style={styles.row}
    >
      <Icon name="chatbubble" size="sm" color="primary" />
      <Text variant={isUnread ? 'captionStrong' : 'caption'} numberOfLines={1} style={styles.text}>
        {text ?? t('chat.open')}
      </Text>
      {isUnread ? <Badge count={unreadCount} /> : <Icon name="chevron-forward" size="sm" color="textSecondary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.field,
  },
  text: { flex: 1 },
});
