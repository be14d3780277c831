import { registerApp } from '@/registerApp';
import { createPhoneServices } from '@/services/phoneServices';
import Constants from 'expo-constants';

import { vendorFakes } from '../fakes';
import { DevPanel } from '../panel/DevPanel';
import { getApiUrl } from '../ports';

// The API runs on the computer that served this bundle.
const { hostname, port } = new URL(`http://${Constants.expoConfig?.hostUri}`);

registerApp(
  { ...createPhoneServices(getApiUrl(hostname, port, 'phone')), ...vendorFakes },
  <DevPanel fakeNames={['billing', 'push', 'appleSignIn']} />,
);
