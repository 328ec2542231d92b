import { PERMISSION_DENIED, toFix, type LocationWatcher } from '../../types/location';

export async function isLocationDenied(): Promise<boolean> {
  if (!navigator.geolocation) return true;
  const permission = await navigator.permissions
    ?.query({ name: 'geolocation' })
    .catch(() => undefined);
  return permission?.state === 'denied';
}

export const askForLocation = () =>
  new Promise<boolean>(resolve =>
    navigator.geolocation.getCurrentPosition(
      () => resolve(true),
      error => resolve(error.code !== PERMISSION_DENIED),
      { timeout: 5000, maximumAge: Infinity },
    ),
  );

export const watchLocation: LocationWatcher = (onFix, onDenied) => {
  const watch = navigator.geolocation.watchPosition(
    position => onFix(toFix(position)),
    error => error.code === PERMISSION_DENIED && onDenied(),
    { enableHighAccuracy: true },
  );
  return () => navigator.geolocation.clearWatch(watch);
};
