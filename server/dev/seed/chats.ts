import { upsertReadMark } from '../../src/chat/chatQueries.ts';
import { MINUTE_MS } from '../../src/durations.ts';
import type { SeedContext } from './seedContext.ts';

interface SeedChat {
  chatId: string;
  playerId: string;
  partnerId: string;
  slotStart: Date;
  isCompleted: boolean;
}

interface Line {
  sender: 'playerId' | 'partnerId';
  minutesBeforeEnd: number;
  text: string;
}

const MINUTES_FROM_SLOT_START_TO_LAST_MESSAGE = 110;

const PLANNING_LINES: Line[] = [
  { sender: 'partnerId', minutesBeforeEnd: 20, text: 'Hi! Up for it. Shall I book the court?' },
  { sender: 'playerId', minutesBeforeEnd: 18, text: 'Yes please. I’ll bring new balls.' },
  { sender: 'playerId', minutesBeforeEnd: 18, text: 'I know a pair we can play against' },
  { sender: 'partnerId', minutesBeforeEnd: 12, text: 'Court 3 is booked, see you there' },
];

const PLAYED_LINES: Line[] = [
  { sender: 'playerId', minutesBeforeEnd: 1_500, text: 'Still on for tomorrow?' },
  { sender: 'partnerId', minutesBeforeEnd: 1_490, text: 'Of course. I’ll be there ten minutes early to warm up.' },
  { sender: 'partnerId', minutesBeforeEnd: 6, text: 'Thanks for the game! Your bandeja is getting dangerous.' },
  { sender: 'playerId', minutesBeforeEnd: 0, text: 'That was fun. Let’s play again soon' },
];

/** Leaves the partner's last message unread in the chat of an upcoming match. */
async function seedConversation({ db, now }: SeedContext, chat: SeedChat): Promise<void> {
  const isUpcoming = !chat.isCompleted && chat.slotStart > now;
  const lines = isUpcoming ? PLANNING_LINES : PLAYED_LINES;
  const endMs = Math.min(now.getTime(), chat.slotStart.getTime() + MINUTES_FROM_SLOT_START_TO_LAST_MESSAGE * MINUTE_MS);

  for (const { sender, minutesBeforeEnd, text } of lines) {
    await db.query(
      `WITH chat AS (UPDATE chats SET last_sequence = last_sequence + 1 WHERE id = $1 RETURNING last_sequence)
       INSERT INTO messages (chat_id, sequence, sender_id, request_id, text, created_at)
       SELECT $1, last_sequence, $2, gen_random_uuid(), $3, $4 FROM chat`,
      [chat.chatId, chat[sender], text, new Date(endMs - minutesBeforeEnd * MINUTE_MS)],
    );
  }
  await upsertReadMark(db, chat.partnerId, chat.chatId, lines.length);
  await upsertReadMark(db, chat.playerId, chat.chatId, isUpcoming ? lines.length - 1 : lines.length);
}

export async function seedChats(context: SeedContext): Promise<void> {
  const { rows: chats } = await context.db.query<SeedChat>(
    `SELECT DISTINCT ON (chats.id) chats.id AS "chatId", player_id AS "playerId", slot_start AS "slotStart",
       CASE player_id WHEN from_id THEN to_id ELSE from_id END AS "partnerId", status = 'completed' AS "isCompleted"
     FROM chats
     JOIN invites ON invites.id = invite_id AND status IN ('accepted', 'completed')
     JOIN unnest($1::uuid[]) AS player_id ON player_id IN (from_id, to_id)`,
    [[context.userIds.alex, context.userIds.sam]],
  );
  for (const chat of chats) await seedConversation(context, chat);
}
