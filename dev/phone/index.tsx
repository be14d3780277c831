import { registerApp } from '@/registerApp';
import { createPhoneServices } from '@/services/phoneServices';

import { vendorFakes } from '../fakes';
import { DevPanel } from '../panel/DevPanel';
import { getApiUrl } from '../ports';

// @expo/metro-runtime sets `location` to the address of the computer that served this bundle.
const { hostname, port } = location;

registerApp(
  { ...createPhoneServices(getApiUrl(hostname, port, 'phone')), ...vendorFakes },
  <DevPanel fakeNames={['billing', 'push', 'appleSignIn']} />,
);
