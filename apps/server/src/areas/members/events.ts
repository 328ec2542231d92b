import { defineEvent } from '../../platform';

/** For whatever reaches a person past the gate, such as copies by e-mail. */
export const memberRemoved = defineEvent<{ userId: string; email: string }>('member.removed');
