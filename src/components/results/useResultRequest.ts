import { useState } from 'react';

import { useQueuedResult, type Match, type QueuedResult } from '@/api/results';

interface ResultRequest {
  /** A request that waits, was refused, or was sent after the last fetch of the match. */
  queuedRequest: QueuedResult | undefined;
  /** A waiting request reached the server while the screen was open. */
  wasDelivered: boolean;
}

/** Follows the match's request in the offline queue, except during its first attempt, while `isSubmitting`. */
export function useResultRequest(match: Match, isSubmitting: boolean): ResultRequest {
  const storedRequest = useQueuedResult(match.inviteId);
  const [lastRequest, setLastRequest] = useState<QueuedResult>();
  if (isSubmitting) return { queuedRequest: undefined, wasDelivered: false };
  if (storedRequest && storedRequest !== lastRequest) setLastRequest(storedRequest);

  // A request leaves the queue when it is sent, or when the user dismisses its refusal.
  const wasDelivered = !storedRequest && lastRequest?.refusal === null;
  return { queuedRequest: wasDelivered && match.state === 'open' ? lastRequest : storedRequest, wasDelivered };
}
