import { errorText } from '@haler/contract';
import type { BotReply } from '@haler/contract/bot';
import { MAX_FILE_BYTES } from '@haler/contract/files';
import { download, relationOf, type Message, type Room } from '../../../outside/matrix';
import { AppError, getUser } from '../../../platform';
import { converse, replyFiles, type Incoming } from '../../bot';
import { between, findLinks, type Link } from '../links';
import { promptOf } from '../prompt';
import { TEXTS, type TextKey } from '../texts';
import type { MessageWork, Queued } from './queue';
import { NotYet, isPrivate, type Session } from './session';
import { answerStranger, linkIdFrom, welcome } from './strangers';
import { transactionId } from './take-in';

/** A message's key travels apart from it, and may come a little later. */
const KEY_WAIT_MS = 20_000;

/** Without the quotation that some clients put above a reply. */
const textOf = ({ body }: Message) => body.replace(/^> <@.*\n(>.*\n)*/, '');

async function contentOf(
  { homeserver }: Session,
  message: Message,
): Promise<Pick<Incoming, 'text' | 'files'> | null> {
  const { msgtype, body, filename, info } = message;
  const name = filename ?? body;
  if (msgtype === 'm.audio' || msgtype === 'm.video')
    return { files: [{ name, contentType: `${msgtype.slice(2)}/*`, bytes: new Uint8Array() }] };
  if (msgtype !== 'm.image' && msgtype !== 'm.file') return { text: textOf(message) };
  const bytes = await download(homeserver, message, MAX_FILE_BYTES);
  const contentType = /^[\w.+-]{1,50}\/[\w.+-]{1,100}/.exec(info.mimetype ?? '')?.[0];
  return (
    bytes && {
      text: name === body ? '' : body,
      files: [{ name, contentType: contentType ?? 'application/octet-stream', bytes }],
    }
  );
}

async function repliesTo(
  session: Session,
  work: Queued<MessageWork>,
  { id, userId, companyId }: Link,
  message: Message | null,
): Promise<BotReply[]> {
  const { platform } = session;
  const language = async () => (await getUser(platform, userId)).uiLanguage;
  const say = async (key: TextKey) => [{ text: TEXTS[key][await language()] }];
  if (id === linkIdFrom(work)) return [{ text: await welcome(platform, userId) }];
  if (relationOf(work.event).rel_type === 'm.replace') return say('noEdits');
  const content = message && (await contentOf(session, message));
  if (!content) return say('unreadable');
  try {
    const turn = await converse(platform, {
      ...content,
      userId,
      companyId: companyId ?? undefined,
      channel: 'matrix',
      thread: id,
      eventId: work.key,
      numbered: true,
      seenPrompt: work.seenPrompt,
    });
    return turn.replies;
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    if (error.code === 'rate_limited') throw new NotYet(Number(error.values.seconds) * 1000);
    if (error.code === 'not_found') return say('noCompany');
    return [{ text: errorText(error.code, await language(), error.values) }];
  }
}

/** Reading a photo takes time, so the room and the link are looked at again before anything is said. */
export async function sendReplies(
  session: Session,
  room: Room,
  { place, sender, id, userId }: Link,
  key: string,
  replies: BotReply[],
): Promise<void> {
  const { platform } = session;
  const audience = await room.audience();
  const [link] = await findLinks(platform, between(place, sender));
  if (link?.id !== id || !isPrivate(session, audience, sender)) return;
  for (const [i, reply] of replies.entries()) {
    await room.sendText(audience, transactionId(key, i, promptOf(reply)), reply.text);
    for (const [j, file] of (await replyFiles(platform, userId, reply)).entries())
      await room.sendFile(audience, transactionId(key, `${i}-${j}`), file);
  }
}

export async function answerMessage(session: Session, work: Queued<MessageWork>): Promise<void> {
  const { event, key } = work;
  const room = session.room(work.roomId);
  const read = await room.read(event);
  if (read === 'locked' && Date.now() - work.queuedAt.getTime() < KEY_WAIT_MS)
    throw new NotYet(500);
  // A notice is another bot speaking.
  if (read === null || (read !== 'locked' && read.msgtype === 'm.notice')) return;

  const audience = await room.audience();
  const inPrivate = isPrivate(session, audience, event.sender);
  const [link] = await findLinks(session.platform, between(room.id, event.sender));
  if (!link || !inPrivate) {
    const text = read === 'locked' ? '' : textOf(read);
    const answer = await answerStranger(session.platform, work, text, inPrivate);
    if (answer) await room.sendText(audience, transactionId(key, 0), answer);
    return;
  }

  const trusted = read !== 'locked' && (!audience.encrypted || event.type === 'm.room.encrypted');
  const typing = room.typing(true);
  try {
    const replies = await repliesTo(session, work, link, trusted ? read : null);
    await sendReplies(session, room, link, key, replies);
  } finally {
    await typing;
    await room.typing(false);
  }
}
