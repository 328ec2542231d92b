import type { Audience, Homeserver, Room } from '../../../outside/matrix';
import type { Platform } from '../../../platform';
import type { MatrixSettings } from './settings';

/** The bot while it is signed in. */
export interface Session {
  platform: Platform;
  settings: MatrixSettings;
  homeserver: Homeserver;
  room(id: string): Room;
  /** False while the homeserver's stream is failing. */
  online: boolean;
}

/** Work that cannot be done yet, and has not failed. */
export class NotYet extends Error {
  constructor(readonly waitMs: number) {
    super('Not yet');
  }
}

/** Whether only `person`, and the operator's bridges, can read what is sent to the room. */
export const isPrivate = ({ settings }: Session, { open, people }: Audience, person: string) =>
  !open &&
  people.includes(person) &&
  people.every(one => one === person || settings.bridges.includes(one));
