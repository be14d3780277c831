import type { Schemas } from '@/api/types';

type ClubOption = Schemas['InviteClubOption'];
type DateOption = Schemas['InviteDateOption'];

/** What the user has tapped so far. Each missing or outdated field falls back to the likeliest value. */
export interface InviteSelection {
  clubId?: string;
  courtId?: string;
  date?: string;
  slotStart?: string;
}

export interface InviteChoice {
  club: ClubOption;
  courtId: string | undefined;
  dates: DateOption[];
  /** Undefined, like `slotStart`, when no time is free. */
  date: DateOption | undefined;
  slotStart: string | undefined;
}

interface ChoiceContext {
  nowMs: number;
  hasClash: (slotStart: string) => boolean;
}

export function getFreeStarts({ times }: DateOption): string[] {
  return times.filter(({ isTaken }) => !isTaken).map(({ slotStart }) => slotStart);
}

/** Cached options can be days old. */
function removePastTimes(dates: DateOption[], nowMs: number): DateOption[] {
  return dates
    .map((date) => ({ ...date, times: date.times.filter(({ slotStart }) => Date.parse(slotStart) > nowMs) }))
    .filter(({ times }) => times.length > 0);
}

/** Returns the free start nearest to the suggested one, preferring those without a calendar clash. */
function getDefaultStart(date: DateOption, { hasClash }: ChoiceContext): string | undefined {
  const getOffsetMs = (slotStart: string): number =>
    Math.abs(Date.parse(slotStart) - Date.parse(date.suggestedStart ?? slotStart));
  const starts = getFreeStarts(date).sort((first, second) => getOffsetMs(first) - getOffsetMs(second));
  return starts.find((slotStart) => !hasClash(slotStart)) ?? starts[0];
}

export function resolveInviteChoice(
  { clubs, schedules }: Schemas['InviteOptions'],
  selection: InviteSelection,
  context: ChoiceContext,
): InviteChoice | null {
  const club = clubs.find(({ id }) => id === selection.clubId) ?? clubs[0];
  const schedule = schedules.find(({ timeZone }) => timeZone === club?.timeZone);
  if (!club || !schedule) return null;

  const dates = removePastTimes(schedule.dates, context.nowMs);
  const freeDates = dates.filter((option) => getFreeStarts(option).length > 0);
  const date =
    freeDates.find((option) => option.date === selection.date) ??
    freeDates.find((option) => option.suggestedStart === schedule.likeliestStart) ??
    freeDates[0];
  const slotStart =
    date && (getFreeStarts(date).find((start) => start === selection.slotStart) ?? getDefaultStart(date, context));
  const courtId = club.courts.find(({ id }) => id === selection.courtId)?.id;
  return { club, courtId, dates, date, slotStart };
}
