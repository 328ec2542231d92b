import notifee, { AndroidForegroundServiceType } from '@notifee/react-native';
import Geolocation from '@react-native-community/geolocation';
import i18next from 'i18next';
import { PermissionsAndroid, Platform } from 'react-native';
import { PERMISSION_DENIED, toFix, type LocationWatcher } from '../../types/location';
import { storage } from './storage';

const FINE = PermissionsAndroid.PERMISSIONS?.ACCESS_FINE_LOCATION;
const REFUSED = 'location-refused';
const isAndroid = Platform.OS === 'android';

const configure = () =>
  Geolocation.setRNConfiguration({
    skipPermissionRequests: isAndroid,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: true,
  });

/** On iOS, asking for a position is both the question and the only way to learn its answer. */
const iosAllows = () =>
  new Promise<boolean>(resolve => {
    configure();
    Geolocation.getCurrentPosition(
      () => resolve(true),
      error => resolve(error.code !== PERMISSION_DENIED),
      { timeout: 15_000, maximumAge: 3_600_000 },
    );
  });

/** Neither system tells "not asked yet" from "refused", so a refusal is remembered. */
export async function isLocationDenied(): Promise<boolean> {
  if (!(await storage.getItem(REFUSED))) return false;
  return !(await (isAndroid ? PermissionsAndroid.check(FINE) : iosAllows()));
}

export async function askForLocation(): Promise<boolean> {
  const allowed = isAndroid
    ? (
        await PermissionsAndroid.requestMultiple([
          FINE,
          PermissionsAndroid.PERMISSIONS.ACCESS_COARSE_LOCATION,
        ])
      )[FINE] === 'granted'
    : await iosAllows();
  await (allowed ? storage.removeItem(REFUSED) : storage.setItem(REFUSED, 'yes'));
  return allowed;
}

/** Android stops giving positions with the screen off, unless a visible service is running. */
async function startService() {
  notifee.registerForegroundService(() => new Promise(() => {}));
  const title = i18next.t('mileage:gps.recording');
  const channelId = await notifee.createChannel({ id: 'trip', name: title });
  await notifee.displayNotification({
    id: 'trip',
    title,
    data: { link: '/mileage' },
    android: {
      channelId,
      smallIcon: 'ic_notice',
      ongoing: true,
      asForegroundService: true,
      foregroundServiceTypes: [AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION],
      pressAction: { id: 'default' },
    },
  });
}

export const watchLocation: LocationWatcher = (onFix, onDenied) => {
  configure();
  // Without the service, recording goes on while the app is open, and the rest is bridged.
  const service = isAndroid
    ? PermissionsAndroid.check(FINE)
        .then(allowed => (allowed ? startService() : onDenied()))
        .catch(() => {})
    : null;
  const watch = Geolocation.watchPosition(
    position => onFix(toFix(position)),
    error => error.code === PERMISSION_DENIED && onDenied(),
    { enableHighAccuracy: true, distanceFilter: 10, interval: 3000, maximumAge: 0 },
  );
  return () => {
    Geolocation.clearWatch(watch);
    void service?.then(() => notifee.stopForegroundService());
  };
};
