import Constants from 'expo-constants';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import { appleSignIn } from './appleSignIn';
import { unavailableBilling } from './billing';
import { calendar } from './calendar';
import { GoogleMapView } from './GoogleMapView';
import { location } from './location';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { unavailablePush } from './push';
import { sharing } from './sharing';
import type { Services } from './types';
import { UnavailableMapView } from './UnavailableMapView';
import { openWebSocket } from './webSocket';

export function createPhoneServices(apiUrl: string): Services {
  const isMapKeyMissing = Constants.expoConfig?.extra?.isMapKeyMissing?.[Platform.OS];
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
    MapView: isMapKeyMissing ? UnavailableMapView : GoogleMapView,
    DateTimePicker: NativeDateTimePicker,
  };
}
