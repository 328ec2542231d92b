export interface Position {
  latitude: number;
  longitude: number;
}

const EARTH_RADIUS_KM = 6371;
const radians = (degrees: number) => (degrees * Math.PI) / 180;

export function straightKm(from: Position, to: Position): number {
  const haversine =
    Math.sin(radians(to.latitude - from.latitude) / 2) ** 2 +
    Math.cos(radians(from.latitude)) *
      Math.cos(radians(to.latitude)) *
      Math.sin(radians(to.longitude - from.longitude) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

// How much longer Czech roads are than the straight line. Short trips wind more.
const DETOURS = [
  { km: 10, factor: 1.55 },
  { km: 25, factor: 1.42 },
  { km: 60, factor: 1.33 },
  { km: 100, factor: 1.23 },
] as const;

function detourFactor(km: number): number {
  let below: { km: number; factor: number } = DETOURS[0];
  if (km <= below.km) return below.factor;
  for (const above of DETOURS) {
    if (km <= above.km) {
      return (
        below.factor + ((above.factor - below.factor) * (km - below.km)) / (above.km - below.km)
      );
    }
    below = above;
  }
  return below.factor;
}

/** Whole kilometres by road, estimated without a road map. */
export function estimateRoadKm(from: Position, to: Position): number {
  const km = straightKm(from, to);
  return Math.round(km * detourFactor(km));
}
