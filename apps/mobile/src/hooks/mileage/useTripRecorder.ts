import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { recorderOf } from '../../services/trip-recorder';
import { useCompany, useMe } from '../common/useSession';

export type { Recording } from '../../services/trip-recorder';

export function useTripRecorder() {
  const recorder = recorderOf(useMe().id, useCompany().id);
  const state = useSyncExternalStore(recorder.subscribe, () => recorder.state);
  // The user may come back from allowing location in the device's settings.
  useEffect(() => {
    const watch = AppState.addEventListener(
      'change',
      now => now === 'active' && recorder.state.denied && void recorder.recheck(),
    );
    return () => watch.remove();
  }, [recorder]);
  return { ...state, start: recorder.start, stop: recorder.stop, clear: recorder.clear };
}
