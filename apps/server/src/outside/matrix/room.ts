import * as z from 'zod';
import type { Encryption } from './encryption';
import { path, type Homeserver } from './homeserver';
import { mediaSource, upload } from './media';
import { listOf, type RoomEvent } from './sync';

const TYPING_MS = 30_000;

const stateEvents = listOf(
  z.object({ type: z.string(), state_key: z.string(), content: z.record(z.string(), z.unknown()) }),
);

const message = mediaSource.extend({
  msgtype: z.string(),
  body: z.string(),
  filename: z.string().optional(),
  info: z.object({ mimetype: z.string().optional() }).catch({}),
});
export type Message = z.infer<typeof message>;
const messageEvent = z.object({ type: z.literal('m.room.message'), content: message });

/** What an event edits or answers. It is readable also on an encrypted one. */
export const relationOf = ({ content }: RoomEvent) =>
  z
    .object({
      rel_type: z.string().optional(),
      is_falling_back: z.boolean().optional(),
      'm.in_reply_to': z.object({ event_id: z.string() }).optional(),
    })
    .catch({})
    .parse(content['m.relates_to']);

/** Who is in a room at this moment, asked of the homeserver and never remembered. */
export interface Audience {
  /** Joined or invited, without the bot. */
  people: string[];
  /** People who are not listed can read it, or can get in by themselves. */
  open: boolean;
  encrypted: boolean;
}

export class Room {
  constructor(
    private readonly homeserver: Homeserver,
    private readonly encryption: Encryption,
    private readonly botId: string,
    readonly id: string,
  ) {}

  join = () => this.homeserver.call('POST', path`/join/${this.id}`, {}, 120_000);
  leave = () => this.homeserver.call('POST', path`/rooms/${this.id}/leave`, {});

  async audience(): Promise<Audience> {
    const state = stateEvents.parse(
      await this.homeserver.call('GET', path`/rooms/${this.id}/state`),
    );
    const setting = (type: string) =>
      state.find(event => event.type === type && event.state_key === '')?.content;
    return {
      people: state
        .filter(({ type, state_key }) => type === 'm.room.member' && state_key !== this.botId)
        .filter(({ content }) => content.membership === 'join' || content.membership === 'invite')
        .map(event => event.state_key),
      open:
        (setting('m.room.join_rules')?.join_rule ?? 'invite') !== 'invite' ||
        setting('m.room.history_visibility')?.history_visibility === 'world_readable' ||
        state.some(one => one.type === 'm.room.third_party_invite' && one.content.public_key),
      encrypted: setting('m.room.encryption') !== undefined,
    };
  }

  /** `locked` while its key is missing; null for anything that is not a message. */
  async read(event: RoomEvent): Promise<Message | 'locked' | null> {
    const clear =
      event.type === 'm.room.encrypted' ? await this.encryption.decrypt(this.id, event) : event;
    return clear ? (messageEvent.safeParse(clear).data?.content ?? null) : 'locked';
  }

  /** A courtesy, so its failure is ignored. */
  async typing(typing: boolean): Promise<void> {
    await this.homeserver
      .call('PUT', path`/rooms/${this.id}/typing/${this.botId}`, { typing, timeout: TYPING_MS })
      .catch(() => undefined);
  }

  sendText(to: Audience, transactionId: string, body: string) {
    return this.#send(to, transactionId, { msgtype: 'm.text', body });
  }

  async sendFile(
    to: Audience,
    transactionId: string,
    file: { name: string; contentType: string; bytes: Uint8Array },
  ) {
    return this.#send(to, transactionId, {
      msgtype: file.contentType.startsWith('image/') ? 'm.image' : 'm.file',
      body: file.name,
      info: { mimetype: file.contentType, size: file.bytes.length },
      ...(await upload(this.homeserver, file, to.encrypted)),
    });
  }

  /** The homeserver takes a transaction id once, so sending again after a crash adds nothing. */
  async #send({ people, encrypted }: Audience, transactionId: string, fields: object) {
    // With no mentions declared, "@room" in a customer's name stays text.
    const content = { ...fields, 'm.mentions': {} };
    const type = encrypted ? 'm.room.encrypted' : 'm.room.message';
    await this.homeserver.call(
      'PUT',
      path`/rooms/${this.id}/send/${type}/${transactionId}`,
      encrypted ? await this.encryption.encrypt(this.id, people, content) : content,
    );
  }
}
