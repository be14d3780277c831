/** The behaviours of each fake. The first is the default. */
export const FAKE_SWITCHES = {
  billing: ['succeeds', 'cancels', 'fails', 'unavailable'],
  push: ['granted', 'denied', 'unavailable'],
  appleSignIn: ['succeeds', 'cancels', 'fails', 'unavailable'],
  location: ['granted', 'denied', 'unavailable'],
  calendar: ['granted', 'denied'],
  map: ['loads', 'fails'],
} as const;

export type FakeName = keyof typeof FAKE_SWITCHES;

export type FakeSwitches = { [Name in FakeName]: (typeof FAKE_SWITCHES)[Name][number] };

export interface FakeSettings extends FakeSwitches {
  /** The position of the location fake. `null` is the centre of the seeded city. */
  position: { lat: number; lon: number } | null;
  /** The calendar fake's entries as ISO instants. `null` is 19:00 to 20:00 on every third day. */
  busyIntervals: { start: string; end: string }[] | null;
  /** The receipts that `restore` returns. Each purchase adds one. */
  receipts: string[];
  /** The token of the push fake, created when it is first read. */
  pushToken: string | null;
  isPanelVisible: boolean;
}

export const DEFAULT_FAKE_SETTINGS: FakeSettings = {
  billing: 'succeeds',
  push: 'granted',
  appleSignIn: 'succeeds',
  location: 'granted',
  calendar: 'granted',
  map: 'loads',
  position: null,
  busyIntervals: null,
  receipts: [],
  pushToken: null,
  isPanelVisible: true,
};
