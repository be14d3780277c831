import type { Services } from '@/services/types';

import { deviceFakes, vendorFakes } from '../../dev/fakes';

/** The dev fakes, with spies for the calls whose only effect is outside the app. */
export function createTestServices(overrides: Partial<Services> = {}): Services {
  return {
    ...vendorFakes,
    ...deviceFakes,
    apiUrl: 'http://api.test',
    calendar: { ...deviceFakes.calendar, addEvent: jest.fn(deviceFakes.calendar.addEvent) },
    sharing: { shareText: jest.fn(async () => undefined), shareFile: jest.fn(async () => undefined) },
    openSettings: jest.fn(async () => undefined),
    createSocket: jest.fn(() => ({ send: jest.fn(), close: jest.fn() })),
    ...overrides,
  };
}
