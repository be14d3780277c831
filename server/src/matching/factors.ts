import {
  COMMUNICATION_PREFERENCES,
  type Coaching,
  type Communication,
  type Side,
  type Style,
} from '../profiles/attributes.ts';
import { calculateDistanceKm } from './geography.ts';
import { countSharedSlots, type Player, type Traits, type Viewer } from './player.ts';

export const FACTORS = ['skill', 'style', 'communication', 'coaching', 'side', 'logistics'] as const;
export type Factor = (typeof FACTORS)[number];

/** Each factor's value, from 0 to 1. */
export type FactorValues = Record<Factor, number>;

const ZERO_SKILL_RATING_GAP = 200;
const FULL_LOGISTICS_SLOT_COUNT = 3;

export function calculateSkill(ratingGap: number): number {
  return Math.max(0, 1 - Math.abs(ratingGap) / ZERO_SKILL_RATING_GAP);
}

export function calculateLogistics(sharedSlotCount: number, distanceKm: number, maxDistanceKm: number): number {
  const slotTerm = Math.min(1, sharedSlotCount / FULL_LOGISTICS_SLOT_COUNT);
  const distanceTerm = Math.max(0, 1 - distanceKm / maxDistanceKm);
  return 0.6 * slotTerm + 0.4 * distanceTerm;
}

export function classifyStyles(first: Style, second: Style): keyof typeof STYLE_VALUES {
  if (first === 'all_court' || second === 'all_court') return 'style_all_court';
  if (first === second) return 'style_same';
  return first === 'defender' || second === 'defender' ? 'style_balanced' : 'style_complementary';
}

export function classifyCommunication(first: Communication, second: Communication): keyof typeof COMMUNICATION_VALUES {
  if (first === second) return 'communication_same';
  const stepCount = Math.abs(COMMUNICATION_PREFERENCES.indexOf(first) - COMMUNICATION_PREFERENCES.indexOf(second));
  return stepCount === 1 ? 'communication_close' : 'communication_opposite';
}

export function classifyCoaching(first: Coaching, second: Coaching): keyof typeof COACHING_VALUES {
  if (first === second) return 'coaching_same';
  return first === 'none' || second === 'none' ? 'coaching_different' : 'coaching_complementary';
}

export function classifySides(first: Side, second: Side): keyof typeof SIDE_VALUES {
  if (first === 'either' || second === 'either') return 'side_either';
  return first === second ? 'side_same' : 'side_opposite';
}

// The keys are also the reason codes, so a factor's value and its explanation come from one classification.
const STYLE_VALUES = { style_complementary: 1, style_all_court: 0.8, style_balanced: 0.8, style_same: 0.7 };
const COMMUNICATION_VALUES = { communication_same: 1, communication_close: 0.6, communication_opposite: 0.3 };
const COACHING_VALUES = { coaching_complementary: 1, coaching_same: 0.8, coaching_different: 0.5 };
const SIDE_VALUES = { side_opposite: 1, side_either: 1, side_same: 0.2 };

/** Combines the given `skill` and `logistics` with the four factors that follow from the pair's traits. */
export function buildFactorValues(viewer: Traits, candidate: Traits, skill: number, logistics: number): FactorValues {
  return {
    skill,
    style: STYLE_VALUES[classifyStyles(viewer.style, candidate.style)],
    communication: COMMUNICATION_VALUES[classifyCommunication(viewer.communication, candidate.communication)],
    coaching: COACHING_VALUES[classifyCoaching(viewer.coaching, candidate.coaching)],
    side: SIDE_VALUES[classifySides(viewer.side, candidate.side)],
    logistics,
  };
}

export function calculateFactorValues(viewer: Viewer, candidate: Player): FactorValues {
  const sharedSlotCount = countSharedSlots(viewer.availabilityMask, candidate.availabilityMask);
  const logistics = calculateLogistics(sharedSlotCount, calculateDistanceKm(viewer, candidate), viewer.maxDistanceKm);
  return buildFactorValues(viewer, candidate, calculateSkill(viewer.levelRating - candidate.levelRating), logistics);
}
