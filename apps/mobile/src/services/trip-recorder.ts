import { EMPTY_TRACK, addFix } from '@haler/core/mileage';
import i18next from 'i18next';
import { v4 as newId } from 'uuid';
import * as z from 'zod';
import { toast } from '../utils/feedback';
import { askForLocation, isLocationDenied, watchLocation } from './device/location';
import { readStored, writeStored } from './device/storage';

const fix = z
  .object({ latitude: z.number(), longitude: z.number(), accuracy: z.number(), time: z.number() })
  .nullable();
const recording = z.object({
  /** Becomes the trip's id, so that saving it twice makes one trip. */
  id: z.string(),
  startedAt: z.number(),
  stoppedAt: z.number().nullable(),
  track: z.object({ first: fix, last: fix, km: z.number(), bridgedKm: z.number() }),
});
export type Recording = z.infer<typeof recording>;

interface State {
  /** False until what the device remembers has been read. */
  ready: boolean;
  denied: boolean;
  recording: Recording | null;
}

/** One user's GPS trip in one company. It stays on the device until it is saved or discarded. */
class TripRecorder {
  state: State = { ready: false, denied: false, recording: null };
  private readonly listeners = new Set<() => void>();
  private stopWatching?: () => void;

  constructor(private readonly key: string) {
    void Promise.all([readStored(key, recording).catch(() => null), isLocationDenied()]).then(
      ([stored, denied]) => this.change({ ready: true, denied, recording: stored }),
    );
  }

  /** Positions are taken only while a screen of this user listens, so signing out ends them. */
  subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    this.change({});
    return () => {
      this.listeners.delete(listener);
      this.change({});
    };
  };

  recheck = async () => this.change({ denied: await isLocationDenied() });

  start = async () => {
    if (await askForLocation())
      this.keep({ id: newId(), startedAt: Date.now(), stoppedAt: null, track: EMPTY_TRACK });
    else this.change({ denied: true });
  };

  stop = () =>
    this.keep(this.state.recording && { ...this.state.recording, stoppedAt: Date.now() });

  clear = () => this.keep(null);

  private keep(next: Recording | null) {
    const hasMoved =
      next?.track.km !== this.state.recording?.track.km ||
      next?.track.first !== this.state.recording?.track.first;
    if (hasMoved || next?.stoppedAt !== null)
      writeStored(this.key, next).catch(() => toast.error(i18next.t('errors.storage')));
    this.change({ recording: next });
  }

  private change(changes: Partial<State>) {
    if (Object.keys(changes).length > 0) this.state = { ...this.state, ...changes };
    const isOn =
      this.state.recording?.stoppedAt === null && !this.state.denied && this.listeners.size > 0;
    if (isOn) {
      this.stopWatching ??= watchLocation(
        position =>
          this.state.recording &&
          this.keep({
            ...this.state.recording,
            track: addFix(this.state.recording.track, position),
          }),
        () => this.change({ denied: true }),
      );
    } else {
      this.stopWatching?.();
      this.stopWatching = undefined;
    }
    this.listeners.forEach(listener => listener());
  }
}

const recorders = new Map<string, TripRecorder>();

export function recorderOf(userId: string, companyId: string): TripRecorder {
  const key = `trip:${userId}:${companyId}`;
  const recorder = recorders.get(key) ?? new TripRecorder(key);
  recorders.set(key, recorder);
  return recorder;
}
