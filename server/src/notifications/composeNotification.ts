import moment from 'moment-timezone';
import type { Database } from '../db/pool.ts';
import { getFirstName } from '../profiles/attributes.ts';
import type { PushMessage } from './pushSender.ts';
import {
  findEventDetails,
  findInviteDetails,
  findUnreadMessageDetails,
  type InviteDetails,
  type Recipient,
  type Schedule,
} from './queries.ts';
import type { Notification } from './queue.ts';
import { TEMPLATES } from './templates.ts';

type InviteNotification = Extract<Notification, { inviteId: string }>;
type EventNotification = Extract<Notification, { eventId: string }>;
type MessageNotification = Extract<Notification, { chatId: string }>;

const MAX_MESSAGE_PREVIEW_LENGTH = 160;

/** Inviting and cancelling in a loop must not flood the recipient. Later invites still appear in the app. */
const MAX_ANNOUNCED_INVITES_PER_PAIR = 3;

const ANNOUNCED_STATUSES: Record<InviteNotification['type'], string> = {
  invite_received: 'pending',
  invite_accepted: 'accepted',
  invite_declined: 'declined',
  invite_cancelled: 'cancelled',
};

/** Formats the time in the club's zone, which it names when the recipient's clock differs. */
function formatSchedule({ startsAt, clubName, clubTimeZone }: Schedule, recipient: Recipient): string {
  const isSameOffset =
    moment.tz(startsAt, clubTimeZone).utcOffset() === moment.tz(startsAt, recipient.timeZone).utcOffset();
  const time = startsAt.toLocaleString(TEMPLATES[recipient.language].locale, {
    timeZone: clubTimeZone,
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: isSameOffset ? undefined : 'short',
  });
  return `${clubName}, ${time}`;
}

function shouldAnnounceInvite(invite: InviteDetails, type: InviteNotification['type'], now: Date): boolean {
  if (invite.status !== ANNOUNCED_STATUSES[type]) return false;
  if (invite.status === 'pending' && invite.expiresAt <= now) return false;
  return invite.isOutgoing || invite.wasAccepted || invite.recentInviteCount <= MAX_ANNOUNCED_INVITES_PER_PAIR;
}

async function composeInviteNotification(
  db: Database,
  { type, userId, inviteId }: InviteNotification,
  recipient: Recipient,
  now: Date,
): Promise<PushMessage | null> {
  const invite = await findInviteDetails(db, userId, inviteId);
  if (!invite || !shouldAnnounceInvite(invite, type, now)) return null;

  const templates = TEMPLATES[recipient.language];
  const name = invite.partnerName === null ? templates.deletedPartnerName : getFirstName(invite.partnerName);
  const listPath = `/invites?tab=${invite.isOutgoing ? 'outgoing' : 'incoming'}`;
  const path = invite.wasAccepted ? `/chat/${inviteId}` : listPath;
  return { ...templates[type](name, formatSchedule(invite, recipient)), path };
}

async function composeEventNotification(
  db: Database,
  { type, eventId }: EventNotification,
  recipient: Recipient,
): Promise<PushMessage | null> {
  const event = await findEventDetails(db, eventId);
  if (!event || (type === 'event_rescheduled' && event.isCancelled)) return null;
  return { ...TEMPLATES[recipient.language][type](event.title, formatSchedule(event, recipient)), path: '/events' };
}

async function composeMessageNotification(
  db: Database,
  { userId, chatId, sequence }: MessageNotification,
): Promise<PushMessage | null> {
  const message = await findUnreadMessageDetails(db, userId, chatId, sequence);
  if (!message) return null;
  const preview = [...message.text].slice(0, MAX_MESSAGE_PREVIEW_LENGTH).join('');
  return {
    title: getFirstName(message.senderName),
    body: preview === message.text ? preview : `${preview}…`,
    path: `/chat/${message.inviteId}`,
  };
}

/** Returns the text in the recipient's language, or null when what it announces is no longer true. */
export async function composeNotification(
  db: Database,
  notification: Notification,
  recipient: Recipient,
  now: Date,
): Promise<PushMessage | null> {
  if ('inviteId' in notification) return composeInviteNotification(db, notification, recipient, now);
  if ('eventId' in notification) return composeEventNotification(db, notification, recipient);
  if ('chatId' in notification) return composeMessageNotification(db, notification);
  return { ...TEMPLATES[recipient.language].daily_suggestions, path: '/' };
}
