import type { LocationService } from '@/services/types';

import { fetchTestLogins } from '../devApi';
import { useFakeSettings } from './settings';

export const fakeLocation: LocationService = {
  async requestPosition() {
    const { location: status, position } = useFakeSettings.getState();
    if (status !== 'granted') return { status };
    return { status, coordinates: position ?? (await fetchTestLogins()).center };
  },
};
