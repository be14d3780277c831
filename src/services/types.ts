import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface Coordinates {
  lat: number;
  lon: number;
}

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface BillingProduct {
  id: string;
  period: 'month' | 'year';
  price: number;
  currencyCode: string;
  /** The price as the store displays it. */
  localizedPrice: string;
}

export type PurchaseOutcome = { status: 'purchased'; receipt: string } | { status: 'cancelled' };

/** Each method rejects when the store fails. */
export interface Billing {
  isAvailable: boolean;
  getProducts: () => Promise<BillingProduct[]>;
  purchase: (productId: string) => Promise<PurchaseOutcome>;
  /** Returns the receipts of the store account's earlier purchases. */
  restore: () => Promise<string[]>;
}

export interface PushMessage {
  title: string;
  body: string;
  /** The route that the message opens, such as `/invites`. */
  path: string;
  /** True when the user tapped the notification, false when it arrived with the app in the foreground. */
  wasTapped: boolean;
}

export interface Push {
  isAvailable: boolean;
  requestPermission: () => Promise<PermissionStatus>;
  /** Returns `null` without permission. */
  getToken: () => Promise<string | null>;
  /** Returns the function that removes `listener`. */
  onMessage: (listener: (message: PushMessage) => void) => () => void;
}

export interface AppleCredential {
  identityToken: string;
  nonce: string;
  /** Apple discloses it on the first sign-in only. */
  givenName: string | null;
}

export interface AppleButtonProps {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export interface AppleSignIn {
  checkAvailability: () => Promise<boolean>;
  /** Returns `null` when the user cancels. */
  signIn: () => Promise<AppleCredential | null>;
  /** The button that Apple's guidelines require. */
  Button: ComponentType<AppleButtonProps>;
}

export type PositionOutcome = { status: 'granted'; coordinates: Coordinates } | { status: 'denied' | 'unavailable' };

export interface LocationService {
  /** Asks for permission when needed. Coordinates are rounded to 3 decimals. */
  requestPosition: () => Promise<PositionOutcome>;
}

export interface TimeInterval {
  start: Date;
  end: Date;
}

export interface CalendarEvent extends TimeInterval {
  title: string;
  location: string;
  timeZone: string;
}

export interface CalendarService {
  getPermission: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<PermissionStatus>;
  /** Returns the times within `range` that the phone's calendars mark as busy. Needs the permission. */
  getBusyIntervals: (range: TimeInterval) => Promise<TimeInterval[]>;
  /** Opens the phone's event editor. Android does not report the user's choice, which gives `unknown`. */
  addEvent: (event: CalendarEvent) => Promise<'saved' | 'cancelled' | 'unknown'>;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  content: string;
}

export interface Sharing {
  shareText: (text: string) => Promise<void>;
  shareFile: (file: SharedFile) => Promise<void>;
}

export interface MapMarker extends Coordinates {
  id: string;
  title: string;
  isSelected: boolean;
}

export interface MapViewProps {
  accessibilityLabel: string;
  /** The map moves here whenever the value changes. */
  center: Coordinates;
  /** The height and width of the first view. The default shows a city. */
  initialSpanDegrees?: number;
  markers: MapMarker[];
  onMarkerPress?: (markerId: string) => void;
  onPress?: (coordinates: Coordinates) => void;
  /** Called after the user has moved the map. */
  onCenterChange?: (center: Coordinates) => void;
  onTilesFailed: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A control that shows the date or the time of `value` in `timeZone`, and edits that part of it. */
export interface DateTimePickerProps {
  accessibilityLabel: string;
  mode: 'date' | 'time';
  value: Date;
  timeZone: string;
  minimumDate?: Date;
  maximumDate?: Date;
  onChange: (value: Date) => void;
}

export interface SocketOptions {
  token: string;
  onOpen: () => void;
  onMessage: (data: string) => void;
  /** Also called when the connection could not be opened. */
  onClose: (code: number) => void;
}

export interface Socket {
  send: (data: string) => void;
  close: () => void;
}

/** Everything that the app needs from the phone or from a vendor. The entry point supplies the implementations. */
export interface Services {
  apiUrl: string;
  billing: Billing;
  push: Push;
  appleSignIn: AppleSignIn;
  location: LocationService;
  calendar: CalendarService;
  sharing: Sharing;
  openSettings: () => Promise<void>;
  createSocket: (options: SocketOptions) => Socket;
  MapView: ComponentType<MapViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
