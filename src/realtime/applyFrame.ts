import { cacheLiveMessage } from '@/api/chats';
import { INVITE_RESOURCES } from '@/api/invites';
import { invalidateResources, queryClient } from '@/api/queryClient';
import type { Resource } from '@/api/types';
import { markOutboxMessageFailed, removeOutboxMessages } from '@/store/chatOutbox';

import type { ServerFrame } from './socketClient';

const INVALIDATED_RESOURCES: Partial<Record<ServerFrame['type'], Resource[]>> = {
  'chat.message': ['invites'],
  'chat.readonly': ['chats', 'invites'],
  'invite.updated': [...INVITE_RESOURCES, 'history'],
  'event.updated': ['events', 'portal'],
  'account.updated': ['me', 'portal', 'events', 'suggestions', 'partners', 'invites', 'results', 'history'],
  resync: ['chats', 'invites', 'results', 'events', 'portal', 'me'],
};

/** Brings the query cache and the outbox up to date with a frame. A frame of an unknown type has no effect. */
export async function applyFrame(frame: ServerFrame): Promise<void> {
  if (frame.type === 'chat.message') {
    await cacheLiveMessage(frame.message);
    removeOutboxMessages([frame.message.requestId]);
  }
  if (frame.type === 'error' && frame.requestId) {
    markOutboxMessageFailed(frame.requestId, frame.code);
    if (frame.code === 'chat_readonly') await invalidateResources('chats', 'invites');
  }
  // Invalidation would reuse a first request that is still in flight, whose answer may predate the lost events.
  if (frame.type === 'resync') await queryClient.cancelQueries({ queryKey: ['chats'] });
  await invalidateResources(...(INVALIDATED_RESOURCES[frame.type] ?? []));
}
