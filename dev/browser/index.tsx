import { registerApp } from '@/registerApp';

import { DevPanel } from '../panel/DevPanel';
import { getApiUrl } from '../ports';
import { createBrowserServices } from './browserServices';

registerApp(
  createBrowserServices(getApiUrl(location.hostname, location.port, 'browser')),
  <DevPanel fakeNames={['billing', 'push', 'appleSignIn', 'location', 'calendar', 'map']} />,
);
