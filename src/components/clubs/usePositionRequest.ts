import { useState } from 'react';

import { useServices } from '@/services/context';
import type { Coordinates } from '@/services/types';

export type PositionStatus = 'idle' | 'pending' | 'granted' | 'denied' | 'unavailable';

type PositionRequest = { status: PositionStatus; requestPosition: () => Promise<void> };

/** Asks for the location permission and passes the phone's position to `onPosition`. */
export function usePositionRequest(onPosition: (position: Coordinates) => void): PositionRequest {
  const { location } = useServices();
  const [status, setStatus] = useState<PositionStatus>('idle');

  async function requestPosition(): Promise<void> {
    setStatus('pending');
    const outcome = await location.requestPosition();
    setStatus(outcome.status);
    if (outcome.status === 'granted') onPosition(outcome.coordinates);
  }

  return { status, requestPosition };
}
