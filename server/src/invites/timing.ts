import moment from 'moment-timezone';

export const MATCH_DURATION_MINUTES = 90;
export const RESULT_WINDOW_DAYS = 7;
const PENDING_LIFETIME_HOURS = 48;
export const INVITE_HORIZON_DAYS = 28;

export function getSlotEnd(slotStart: Date): Date {
  return moment.utc(slotStart).add(MATCH_DURATION_MINUTES, 'minutes').toDate();
}

export function getExpiryTime(slotStart: Date, createdAt: Date): Date {
  return moment.min(moment.utc(slotStart), moment.utc(createdAt).add(PENDING_LIFETIME_HOURS, 'hours')).toDate();
}

export function getLatestSlotStart(now: Date): Date {
  return moment.utc(now).add(INVITE_HORIZON_DAYS, 'days').toDate();
}
