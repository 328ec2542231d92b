import * as olm from '@matrix-org/matrix-sdk-crypto-wasm';
import pLimit from 'p-limit';
import { hasStatus, passwordProof, path, type Account, type Homeserver } from './homeserver';
import { KeyStore, type KeyRecords } from './key-store';
import type { KeyNews, RoomEvent } from './sync';

type KeyRequest =
  | olm.KeysUploadRequest
  | olm.KeysQueryRequest
  | olm.KeysClaimRequest
  | olm.ToDeviceRequest
  | olm.SignatureUploadRequest;

const ROUTES: Partial<Record<olm.RequestType, string>> = {
  [olm.RequestType.KeysUpload]: '/keys/upload',
  [olm.RequestType.KeysQuery]: '/keys/query',
  [olm.RequestType.KeysClaim]: '/keys/claim',
  [olm.RequestType.SignatureUpload]: '/keys/signatures/upload',
};

/** The homeserver knows other keys for this device, as after a restore from a backup. */
export class StaleDevice extends Error {}

type Save = (records: KeyRecords) => Promise<void>;

// The library takes over each id that it is given, so none can be used twice.
const users = (ids: string[]) =>
  ids.flatMap(id => {
    try {
      return new olm.UserId(id);
    } catch {
      // One odd account on some other server must not stop the stream for everybody.
      return [];
    }
  });

/** One device's Olm and Megolm keys. A change is saved before anything that rests on it is sent. */
export class Encryption {
  readonly #inTurn = pLimit(1);

  private constructor(
    private readonly homeserver: Homeserver,
    private readonly machine: olm.OlmMachine,
    private readonly store: KeyStore,
    private readonly save: Save,
  ) {}

  static async open(
    homeserver: Homeserver,
    device: { userId: string; deviceId: string; records: string[]; save: Save },
  ) {
    await olm.initAsync();
    const store = new KeyStore();
    await store.restore(device.records);
    const machine = (await olm.OlmMachine.initialize(
      new olm.UserId(device.userId),
      new olm.DeviceId(device.deviceId),
      store.name,
    )) as olm.OlmMachine;
    return new Encryption(homeserver, machine, store, device.save);
  }

  /** Signs this device with the account's identity. Clients may withhold keys from unsigned ones. */
  crossSign(account: Account): Promise<void> {
    return this.#inTurn(async () => {
      const requests = (await this.machine.bootstrapCrossSigning(
        false,
      )) as olm.CrossSigningBootstrapRequests;
      await this.save(await this.store.read());
      await this.#send([requests.uploadKeysRequest as KeyRequest | undefined]);
      const keys = JSON.parse(requests.uploadSigningKeysRequest.body) as object;
      const upload = (body: object) =>
        this.homeserver.call('POST', '/keys/device_signing/upload', body);
      await upload(keys).catch((error: unknown) => {
        if (!hasStatus(error, 401)) throw error;
        const { session } = error.answer;
        return upload({ ...keys, auth: { ...passwordProof(account), session } });
      });
      await this.#send([requests.uploadSignaturesRequest]);
    });
  }

  /** `save` stores the keys together with the place in the stream that brought them. */
  receive(news: KeyNews, save: Save): Promise<void> {
    return this.#inTurn(async () => {
      await this.machine.receiveSyncChanges(
        JSON.stringify(news.toDevice),
        new olm.DeviceLists(users(news.changed), users(news.left)),
        new Map(Object.entries(news.oneTimeKeys)),
        news.fallbackKeys && new Set(news.fallbackKeys),
      );
      await save(await this.store.read());
    });
  }

  /** Publishes fresh one-time keys, and asks about changed devices. */
  exchangeKeys(): Promise<void> {
    return this.#inTurn(() => this.#flush());
  }

  /** Null while its key has not come. */
  decrypt(roomId: string, event: RoomEvent): Promise<unknown> {
    return this.#inTurn(() =>
      this.machine
        .decryptRoomEvent(
          JSON.stringify(event),
          new olm.RoomId(roomId),
          new olm.DecryptionSettings(olm.TrustRequirement.Untrusted),
        )
        .then(
          (clear: olm.DecryptedRoomEvent) => JSON.parse(clear.event) as unknown,
          () => null,
        ),
    );
  }

  /** Only the devices of `readers` get the key, whoever else may have entered the room. */
  encrypt(roomId: string, readers: string[], content: object): Promise<string> {
    const { machine } = this;
    return this.#inTurn(async () => {
      await machine.updateTrackedUsers(users(readers));
      await this.#flush();
      await this.#send([(await machine.getMissingSessions(users(readers))) as KeyRequest | null]);
      await this.#send(
        (await machine.shareRoomKey(
          new olm.RoomId(roomId),
          users(readers),
          new olm.EncryptionSettings(),
        )) as KeyRequest[],
      );
      const encrypted = (await machine.encryptRoomEvent(
        new olm.RoomId(roomId),
        'm.room.message',
        JSON.stringify(content),
      )) as string;
      await this.save(await this.store.read());
      return encrypted;
    });
  }

  close(): Promise<void> {
    return this.#inTurn(() => {
      this.machine.close();
      this.store.discard();
    });
  }

  async #flush(): Promise<void> {
    await this.#send((await this.machine.outgoingRequests()) as KeyRequest[]);
  }

  async #send(requests: (KeyRequest | null | undefined)[]): Promise<void> {
    for (const request of requests) {
      if (!request) continue;
      const uploads = request.type === olm.RequestType.KeysUpload;
      if (uploads || request instanceof olm.ToDeviceRequest)
        await this.save(await this.store.read());
      const answer = await this.#call(request).catch((error: unknown) => {
        throw uploads && hasStatus(error, 400) ? new StaleDevice() : error;
      });
      if (request.id)
        await this.machine.markRequestAsSent(request.id, request.type, JSON.stringify(answer));
    }
  }

  #call(request: KeyRequest): Promise<unknown> {
    if (request instanceof olm.ToDeviceRequest) {
      const route = path`/sendToDevice/${request.event_type}/${request.txn_id}`;
      return this.homeserver.call('PUT', route, request.body);
    }
    const route = ROUTES[request.type];
    return route ? this.homeserver.call('POST', route, request.body) : Promise.resolve({});
  }
}
