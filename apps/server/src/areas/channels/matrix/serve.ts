import { setMaxListeners } from 'node:events';
import {
  Encryption,
  Homeserver,
  Room,
  StaleDevice,
  hasStatus,
  signIn,
  sync,
} from '../../../outside/matrix';
import type { Platform, Stop } from '../../../platform';
import { StoredDevice } from './device';
import { Lanes, pause } from './lanes';
import type { Session } from './session';
import type { MatrixSettings } from './settings';
import { takeIn } from './take-in';

const RETRY_MS = { first: 1000, most: 30_000 };

/** Repeats `step` until stopped, waiting longer after each failure in a row. */
async function keepTrying({ log }: Platform, stopping: AbortSignal, step: () => Promise<void>) {
  let retryMs = RETRY_MS.first;
  while (!stopping.aborted) {
    try {
      await step();
      retryMs = RETRY_MS.first;
    } catch (err) {
      if (!stopping.aborted) log.warn({ err }, 'the Matrix homeserver cannot be used');
      await pause(retryMs, stopping);
      retryMs = Math.min(retryMs * 2, RETRY_MS.most);
    }
  }
}

/** Serves as one device, until stopped or until the homeserver no longer accepts that device. */
async function serveDevice(platform: Platform, settings: MatrixSettings, stopping: AbortSignal) {
  const { url, userId } = settings;
  const device = await StoredDevice.takeOver(platform, userId, () =>
    signIn(new Homeserver(url, stopping), settings),
  );
  const ending = new AbortController();
  const { signal } = ending;
  setMaxListeners(0, signal);
  const homeserver = new Homeserver(url, signal, device.state.token);
  const encryption = await Encryption.open(homeserver, {
    userId,
    deviceId: device.state.deviceId,
    records: device.records,
    save: records => device.save(records),
  });
  stopping.addEventListener('abort', () => ending.abort(), { signal });
  if (stopping.aborted) ending.abort();

  const room = (id: string) => new Room(homeserver, encryption, userId, id);
  const session: Session = { platform, settings, homeserver, room, online: false };
  const lanes = new Lanes(session, signal);
  let { crossSigned } = device.state;
  let triedSigning = false;

  async function listen() {
    await encryption.exchangeKeys();
    if (!crossSigned && !triedSigning) {
      triedSigning = true;
      await encryption.crossSign(settings).then(
        () => (crossSigned = true),
        err => platform.log.warn({ err }, 'the Matrix device is not cross-signed'),
      );
    }
    const news = await sync(homeserver, userId, device.state.since, !session.online);
    await encryption.receive(news.keys, records =>
      device.save(records, () =>
        takeIn(platform, settings, { ...device.state, crossSigned }, news),
      ),
    );
    session.online = true;
    await lanes.wake();
  }

  async function recover(error: unknown) {
    session.online = false;
    const signedOut = hasStatus(error, 401) && error.answer.errcode === 'M_UNKNOWN_TOKEN';
    if (!signedOut && !(error instanceof StaleDevice)) throw error;
    if (!signedOut) await homeserver.call('POST', '/logout', {});
    await device.forget();
    platform.log.warn('the Matrix device is no longer valid, and a new one will be made');
    ending.abort();
    await pause(RETRY_MS.first, stopping);
  }

  await Promise.all([
    keepTrying(platform, signal, () => listen().catch(recover)),
    lanes.runUntilStopped(),
  ]);
  await encryption.close();
}

export function serveMatrix(platform: Platform, settings: MatrixSettings): Stop {
  const stopping = new AbortController();
  const { signal } = stopping;
  const serving = keepTrying(platform, signal, () => serveDevice(platform, settings, signal));
  return () => {
    stopping.abort();
    return serving;
  };
}
