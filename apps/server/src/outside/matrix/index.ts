export { Encryption, StaleDevice } from './encryption';
export { Homeserver, hasStatus, signIn } from './homeserver';
export type { KeyRecords } from './key-store';
export { download } from './media';
export { Room, relationOf, type Audience, type Message } from './room';
export { sync, type RoomEvent, type Sync } from './sync';
