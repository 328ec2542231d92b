import { straightKm, type Position } from './distance';

export interface Fix extends Position {
  /** Metres. */
  accuracy: number;
  /** Milliseconds since 1970. */
  time: number;
}

/** All that a recording keeps: the route itself is never stored. */
export interface Track {
  first: Fix | null;
  last: Fix | null;
  km: number;
  /** The part of `km` that bridges a loss of signal by a straight line, and so may be too short. */
  bridgedKm: number;
}

export const EMPTY_TRACK: Track = { first: null, last: null, km: 0, bridgedKm: 0 };

const WORST_ACCURACY_M = 50;
const SHORTEST_STEP_M = 30;
const TOP_SPEED_KMH = 250;
const LONGEST_SEEN_STEP_KM = 1;

/** Counts a move only when it is larger than the two fixes' own error, and possible for a car. */
export function addFix(track: Track, fix: Fix): Track {
  if (fix.accuracy > WORST_ACCURACY_M) return track;
  const { last } = track;
  if (!last) return { ...track, first: fix, last: fix };
  const km = straightKm(last, fix);
  const hours = (fix.time - last.time) / 3_600_000;
  if (km * 1000 < Math.max(SHORTEST_STEP_M, last.accuracy + fix.accuracy)) {
    // Standing still: the time moves on, so that a later wild fix is still seen as too fast.
    return { ...track, last: { ...last, time: Math.max(last.time, fix.time) } };
  }
  if (hours <= 0 || km / hours > TOP_SPEED_KMH) return track;
  const bridgedKm = track.bridgedKm + (km > LONGEST_SEEN_STEP_KM ? km : 0);
  return { ...track, last: fix, km: track.km + km, bridgedKm };
}
