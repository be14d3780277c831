import { MAX_DISTANCE_KM } from '../profiles/attributes.ts';
import { ALL_SLOTS, getSlotBit } from '../profiles/availability.ts';
import { getExclusionCode } from './eligibility.ts';
import type { ProfileEdit, Tip } from './exclusionSchemas.ts';
import type { Player, Viewer } from './player.ts';
import { selectTopCandidates } from './ranking.ts';

const TIP_COUNT = 3;
const DISTANCE_STEP_KM = 5;

interface Simulation {
  edit: ProfileEdit;
  editedViewer: Viewer;
  addedPlayers: Player[];
}

function listEdits(viewer: Viewer): ProfileEdit[] {
  const edits: ProfileEdit[] = ALL_SLOTS.filter((slot) => (viewer.availabilityMask & getSlotBit(slot)) === 0).map(
    (slot) => ({ type: 'add_slot', ...slot }),
  );
  for (let maxDistanceKm = DISTANCE_STEP_KM; maxDistanceKm <= MAX_DISTANCE_KM; maxDistanceKm += DISTANCE_STEP_KM) {
    if (maxDistanceKm > viewer.maxDistanceKm) edits.push({ type: 'set_distance', maxDistanceKm });
  }
  return edits;
}

function applyEdit(viewer: Viewer, edit: ProfileEdit): Viewer {
  return edit.type === 'add_slot'
    ? { ...viewer, availabilityMask: viewer.availabilityMask | getSlotBit(edit) }
    : { ...viewer, maxDistanceKm: edit.maxDistanceKm };
}

function simulateEdits(viewer: Viewer, excludedPlayers: readonly Player[]): Simulation[] {
  const simulations: Simulation[] = listEdits(viewer).map((edit) => ({
    edit,
    editedViewer: applyEdit(viewer, edit),
    addedPlayers: [],
  }));
  for (const candidate of excludedPlayers) {
    for (const { editedViewer, addedPlayers } of simulations) {
      if (getExclusionCode(editedViewer, candidate) === null) addedPlayers.push(candidate);
    }
  }
  return simulations.filter(({ addedPlayers }) => addedPlayers.length > 0);
}

/** The longest distance always adds the most players, so this keeps the one that adds the most per extra kilometre. */
function keepBestDistance(viewer: Viewer, simulations: readonly Simulation[]): Simulation[] {
  const getPlayersPerKm = ({ editedViewer, addedPlayers }: Simulation): number =>
    addedPlayers.length / (editedViewer.maxDistanceKm - viewer.maxDistanceKm);
  const [bestDistance] = simulations
    .filter(({ edit }) => edit.type === 'set_distance')
    .sort((first, second) => getPlayersPerKm(second) - getPlayersPerKm(first));
  return simulations.filter((simulation) => simulation.edit.type === 'add_slot' || simulation === bestDistance);
}

function convertToTip({ edit, editedViewer, addedPlayers }: Simulation, eligiblePlayers: readonly Player[]): Tip {
  const top = selectTopCandidates(editedViewer, eligiblePlayers.concat(addedPlayers));
  const topTenCount = top.filter(({ candidate }) => addedPlayers.includes(candidate)).length;
  return { edit, addedCount: addedPlayers.length, topTenCount };
}

/** Returns the three edits that make the most `excludedPlayers` eligible. Neither list may hold a hidden user. */
export function calculateTips(
  viewer: Viewer,
  eligiblePlayers: readonly Player[],
  excludedPlayers: readonly Player[],
): Tip[] {
  return keepBestDistance(viewer, simulateEdits(viewer, excludedPlayers))
    .sort((first, second) => second.addedPlayers.length - first.addedPlayers.length)
    .slice(0, TIP_COUNT)
    .map((simulation) => convertToTip(simulation, eligiblePlayers));
}
