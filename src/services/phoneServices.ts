import { openSettings } from 'expo-linking';

import { appleSignIn } from './appleSignIn';
import { unavailableBilling } from './billing';
import { calendar } from './calendar';
import { GoogleMapView } from './GoogleMapView';
import { location } from './location';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { unavailablePush } from './push';
import { sharing } from './sharing';
import type { Services } from './types';
import { openWebSocket } from './webSocket';

export function createPhoneServices(apiUrl: string): Services {
  return {
    apiUrl,
    billing: unavailableBilling,
    push: unavailablePush,
    appleSignIn,
    location,
    calendar,
    sharing,
    openSettings,
    createSocket: (options) => openWebSocket(apiUrl, options),
    MapView: GoogleMapView,
    DateTimePicker: NativeDateTimePicker,
  };
}
