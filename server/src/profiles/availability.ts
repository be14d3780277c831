export const DAY_PARTS = ['am', 'pm', 'eve'] as const;
export type DayPart = (typeof DAY_PARTS)[number];

/** A weekday (0 is Monday) and a part of that day. */
export interface AvailabilitySlot {
  day: number;
  slot: DayPart;
}

export const ALL_SLOTS: readonly AvailabilitySlot[] = [0, 1, 2, 3, 4, 5, 6].flatMap((day) =>
  DAY_PARTS.map((slot) => ({ day, slot })),
);

export function getSlotBit({ day, slot }: AvailabilitySlot): number {
  return 1 << (day * DAY_PARTS.length + DAY_PARTS.indexOf(slot));
}

export function encodeAvailability(slots: readonly AvailabilitySlot[]): number {
  return slots.reduce((mask, slot) => mask | getSlotBit(slot), 0);
}

export function decodeAvailability(mask: number): AvailabilitySlot[] {
  return ALL_SLOTS.filter((slot) => (mask & getSlotBit(slot)) !== 0);
}
