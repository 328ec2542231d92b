import type { Fix } from '@haler/core/mileage';

/** Gives positions until the function that it returns is called. */
export type LocationWatcher = (onFix: (fix: Fix) => void, onDenied: () => void) => () => void;

export const PERMISSION_DENIED = 1;

export const toFix = ({
  coords,
  timestamp,
}: {
  coords: Omit<Fix, 'time'>;
  timestamp: number;
}): Fix => ({
  latitude: coords.latitude,
  longitude: coords.longitude,
  accuracy: coords.accuracy,
  time: timestamp,
});
