import { fakeAppleSignIn } from './appleSignIn';
import { fakeBilling } from './billing';
import { fakeCalendar } from './calendar';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeMapView } from './FakeMapView';
import { fakeLocation } from './location';
import { fakePush } from './push';

/** The services that need a vendor, which development replaces on a phone too. */
export const vendorFakes = { billing: fakeBilling, push: fakePush, appleSignIn: fakeAppleSignIn };

/** The services that need a phone, which the browser preview and the tests replace. */
export const deviceFakes = {
  location: fakeLocation,
  calendar: fakeCalendar,
  MapView: FakeMapView,
  DateTimePicker: FakeDateTimePicker,
};
