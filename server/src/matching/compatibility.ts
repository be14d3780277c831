import type { Compatibility, Reason } from './compatibilitySchemas.ts';
import {
  calculateFactorValues,
  classifyCoaching,
  classifyCommunication,
  classifySides,
  classifyStyles,
  type Factor,
} from './factors.ts';
import { countSharedSlots, getDisplayDistanceKm, type Player, type Viewer } from './player.ts';
import { allocatePoints, calculateScore, sortFactorsByValue } from './score.ts';

const CLOSE_SKILL_RATING_GAP = 40;

function getSkillReason(viewer: Viewer, candidate: Player): Reason {
  const ratingGap = Math.abs(candidate.levelRating - viewer.levelRating);
  if (ratingGap === 0) return { factor: 'skill', code: 'skill_same', ratingGap };
  if (ratingGap <= CLOSE_SKILL_RATING_GAP) return { factor: 'skill', code: 'skill_close', ratingGap };
  const code = candidate.levelRating > viewer.levelRating ? 'skill_higher' : 'skill_lower';
  return { factor: 'skill', code, ratingGap };
}

function getLogisticsReason(viewer: Viewer, candidate: Player): Reason {
  const sharedSlotCount = countSharedSlots(viewer.availabilityMask, candidate.availabilityMask);
  const code = sharedSlotCount > 0 ? 'logistics_shared_slots' : 'logistics_no_shared_slot';
  return { factor: 'logistics', code, sharedSlotCount, distanceKm: getDisplayDistanceKm(viewer, candidate) };
}

function getReason(factor: Factor, viewer: Viewer, candidate: Player): Reason {
  switch (factor) {
    case 'skill':
      return getSkillReason(viewer, candidate);
    case 'style': {
      const code = classifyStyles(viewer.style, candidate.style);
      return { factor, code, viewer: viewer.style, partner: candidate.style };
    }
    case 'communication': {
      const code = classifyCommunication(viewer.communication, candidate.communication);
      return { factor, code, viewer: viewer.communication, partner: candidate.communication };
    }
    case 'coaching': {
      const code = classifyCoaching(viewer.coaching, candidate.coaching);
      return { factor, code, viewer: viewer.coaching, partner: candidate.coaching };
    }
    case 'side':
      return { factor, code: classifySides(viewer.side, candidate.side), viewer: viewer.side, partner: candidate.side };
    case 'logistics':
      return getLogisticsReason(viewer, candidate);
  }
}

export function calculateCompatibility(viewer: Viewer, candidate: Player): Compatibility {
  const values = calculateFactorValues(viewer, candidate);
  return {
    score: calculateScore(values),
    factors: allocatePoints(values),
    reasons: sortFactorsByValue(values).map((factor) => getReason(factor, viewer, candidate)),
  };
}
