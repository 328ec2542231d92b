import { getUser } from '../../../platform';
import { between, findLinks, getLink, removeLinks, stillMember } from '../links';
import { TEXTS } from '../texts';
import { answerMessage, sendReplies } from './answer';
import type { Queued } from './queue';
import type { Session } from './session';

const INVITATIONS = { max: 10, seconds: 3600 };

/** Does one piece of a room's work. Doing it again after a crash changes and sends nothing more. */
export async function perform(session: Session, work: Queued): Promise<unknown> {
  const { platform, settings } = session;
  const room = session.room(work.roomId);
  switch (work.kind) {
    case 'message':
      return answerMessage(session, work);
    case 'invited': {
      const key = `matrix-invitation:${work.inviter}`;
      const welcome =
        settings.bridges.includes(work.inviter) ||
        (await platform.limits.take({ key, ...INVITATIONS })) === 0;
      return welcome ? room.join() : room.leave();
    }
    case 'left': {
      await removeLinks(platform, between(room.id, work.sender));
      const { people } = await room.audience();
      return people.length === 0 && room.leave();
    }
    case 'notice': {
      const link = await getLink(platform, work.linkId);
      if (!link || !(await stillMember(platform, link.userId, work.companyId))) return;
      return sendReplies(session, room, link, work.key, [{ text: work.text }]);
    }
  }
}

/** Tells a linked user that a message of theirs was given up on. */
export async function apologise(session: Session, work: Queued): Promise<void> {
  if (work.kind !== 'message') return;
  const [link] = await findLinks(session.platform, between(work.roomId, work.event.sender));
  if (!link) return;
  const text = TEXTS.failed[(await getUser(session.platform, link.userId)).uiLanguage];
  await sendReplies(session, session.room(work.roomId), link, `${work.key}-failed`, [{ text }]);
}
