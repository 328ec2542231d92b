// A person on Matrix, played by matrix-js-sdk, the library behind Element.
import assert from 'node:assert/strict';
import { createCipheriv, createDecipheriv, createHash, randomBytes } from 'node:crypto';
import { LoggerLevel, Tracing } from '@matrix-org/matrix-sdk-crypto-wasm';
import * as sdk from 'matrix-js-sdk';
import { logger } from 'matrix-js-sdk/lib/logger.js';
import type { EncryptedFile, RoomMessageEventContent } from 'matrix-js-sdk/lib/types.js';
import { eventually } from '../programs';

// The library narrates every step, its crypto part straight to the console.
console.debug = () => undefined;
const loud = logger as unknown as { methodFactory: unknown; rebuild(): void };
loud.methodFactory = () => () => undefined;
loud.rebuild();

const unpadded = (bytes: Buffer) => bytes.toString('base64').replace(/=+$/, '');
const digest = (bytes: Buffer) => unpadded(createHash('sha256').update(bytes).digest());

export async function matrixUser(
  { url, userId, password }: { url: string; userId: string; password: string },
  botId: string,
) {
  const { access_token: accessToken, device_id: deviceId } = await sdk
    .createClient({ baseUrl: url })
    .loginRequest({
      type: 'm.login.password',
      identifier: { type: 'm.id.user', user: userId },
      password,
    });
  const client = sdk.createClient({ baseUrl: url, userId, accessToken, deviceId });
  await client.initRustCrypto({ useIndexedDB: false });
  new Tracing(LoggerLevel.Error).turnOff();
  const typists = new Set<string>();
  client.on(sdk.RoomMemberEvent.Typing, (_, member) => void typists.add(member.userId));
  await client.startClient();
  await eventually(() => client.isInitialSyncComplete());

  /** A direct room with the bot. */
  async function openChat({ encrypted = true } = {}) {
    const encryption = {
      type: 'm.room.encryption',
      content: { algorithm: 'm.megolm.v1.aes-sha2' },
    };
    const { room_id: roomId } = await client.createRoom({
      preset: sdk.Preset.TrustedPrivateChat,
      is_direct: true,
      invite: [botId],
      initial_state: encrypted ? [encryption] : [],
    });
    const room = await eventually(
      () => client.getRoom(roomId)?.getMember(botId) && client.getRoom(roomId),
    );
    assert(room);
    const events = new Map<string, sdk.MatrixEvent>();
    // The timeline starts afresh after a gap, so what it has held is kept here.
    const fromBot = () => {
      for (const event of room.getLiveTimeline().getEvents())
        if (event.getSender() === botId && !event.isState()) events.set(event.getId() ?? '', event);
      return [...events.values()];
    };
    let heard = 0;

    /** The bot's next message. */
    async function hear(seconds = 60) {
      const event = await eventually(() => {
        const next = fromBot()[heard];
        return next?.getType() === 'm.room.message' && !next.isDecryptionFailure() && next;
      }, seconds);
      assert(event);
      assert.equal(event.isEncrypted(), encrypted);
      heard++;
      return {
        id: event.getId(),
        ...event.getContent<{ body: string; url?: string; file?: EncryptedFile }>(),
      };
    }
    const send = (content: object) =>
      client.sendMessage(roomId, content as RoomMessageEventContent);
    const write = (body: string, more = {}) => send({ msgtype: 'm.text', body, ...more });

    return {
      roomId,
      send,
      write,
      hear,
      unheard: () => fromBot().length - heard,
      async ask(body: string, more = {}) {
        await write(body, more);
        return (await hear()).body;
      },
      async sendPhoto(photo: Buffer) {
        const [key, iv] = [randomBytes(32), Buffer.concat([randomBytes(8), Buffer.alloc(8)])];
        const sealed = createCipheriv('aes-256-ctr', key, iv).update(photo);
        const { content_uri } = await client.uploadContent(sealed, {
          type: 'application/octet-stream',
        });
        const jwk = { kty: 'oct', alg: 'A256CTR', ext: true, key_ops: ['encrypt', 'decrypt'] };
        const file = {
          v: 'v2',
          url: content_uri,
          key: { ...jwk, k: key.toString('base64url') },
          iv: unpadded(iv),
          hashes: { sha256: digest(sealed) },
        };
        await send({
          msgtype: 'm.image',
          body: 'receipt.jpg',
          info: { mimetype: 'image/jpeg' },
          file,
        });
      },
      async hearFile() {
        const { file, url: inTheClear = '' } = await hear();
        assert.equal(Boolean(file), encrypted);
        const response = await fetch(
          `${url}/_matrix/client/v1/media/download/${(file?.url ?? inTheClear).slice(6)}`,
          {
            headers: { authorization: `Bearer ${accessToken}` },
          },
        );
        const sealed = Buffer.from(await response.arrayBuffer());
        if (!file) return sealed;
        assert.equal(digest(sealed), file.hashes.sha256);
        const [key, iv] = [Buffer.from(file.key.k, 'base64url'), Buffer.from(file.iv, 'base64')];
        return createDecipheriv('aes-256-ctr', key, iv).update(sealed);
      },
    };
  }

  /** The bot's devices, each with whether its account has signed it. */
  async function botDevices() {
    const { device_keys } = await client.downloadKeysForUsers([botId]);
    return Object.entries(device_keys[botId] ?? {}).map(([id, { signatures }]) => ({
      id,
      crossSigned: Object.keys(signatures?.[botId] ?? {}).length > 1,
    }));
  }

  return { client, userId, typists, openChat, botDevices, stop: () => client.stopClient() };
}
