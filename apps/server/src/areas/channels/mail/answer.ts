import { getUser, on } from '../../../platform';
import { converse, replyFiles } from '../../bot';
import { between, findLinks, stillMember } from '../links';
import { promptOf } from '../prompt';
import { chatMail } from './address';
import { ownWords } from './own-words';
import { papersIn } from './papers';
import { mailUser, messageId } from './send';

/** An answer's Message-ID ends in its question's name, which a reply's In-Reply-To brings back. */
const PROMPT_IN_ID = /\.asks\.([\w-]+)@/;

export const answerMail = on(chatMail, async ({ platform, companyId }, mail) => {
  const { userId } = mail;
  // Anything else gets no answer: its sender may be forged, or a machine that would answer back.
  if (!userId || !mail.authenticated || mail.automatic) return;
  const [link] = await findLinks(platform, between(companyId, userId));
  if (!link || mail.from !== (await getUser(platform, userId)).email) return;
  if (!(await stillMember(platform, userId, companyId))) return;

  const text = ownWords(mail);
  const seenPrompt = PROMPT_IN_ID.exec(mail.references.at(-1) ?? '')?.[1] ?? null;
  const { id, replies } = await converse(platform, {
    userId,
    companyId,
    channel: 'mail',
    thread: link.id,
    eventId: mail.id,
    numbered: true,
    text,
    files: await papersIn(mail.attachments, Boolean(seenPrompt && text)),
    seenPrompt,
  });

  const files = [];
  for (const reply of replies) files.push(...(await replyFiles(platform, userId, reply)));
  const prompt = replies.map(promptOf).findLast(Boolean);
  const subject = mail.subject.slice(0, 200) || 'Haler';
  await mailUser(platform, link, {
    subject: /^re:/i.test(subject) ? subject : `Re: ${subject}`,
    text: replies.map(reply => reply.text).join('\n\n'),
    attachments: files.map(({ name, contentType, bytes }) => ({
      filename: name,
      contentType,
      content: bytes,
    })),
    messageId: messageId(platform, prompt ? `${id}.asks.${prompt}` : id),
    inReplyTo: mail.messageId ?? undefined,
    references: [...new Set([...mail.references.slice(-10), mail.messageId ?? []].flat())],
  });
});
