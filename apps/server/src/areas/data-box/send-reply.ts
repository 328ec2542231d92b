import type { Body } from '@haler/contract';
import type { Reply, dataBoxRoutes } from '@haler/contract/data-box';
import { hasGap, promisesAttachment } from '@haler/core/replies';
import type { ReportBlock } from '@haler/formats/pdf-kit';
import {
  AppError,
  invalidField,
  loadFile,
  on,
  requireVersion,
  type FileContent,
  type Scope,
} from '../../platform';
import { dispatchChanged } from './events';
import { sendOnce } from './send-once';
import { saveLetter } from './store-letter';
import { referenceOf } from './view-letter';
import { REPLY_KEY, holdingReplies, loadReply } from './view-reply';

const subjectOf = (reply: Reply) => /^Věc: *(.+)$/m.exec(reply.draftCs)?.[1] ?? 'Odpověď';

/** A reply with a gap does not become a PDF, so it cannot leave by the portal either. */
export async function replyPdf(scope: Scope, reply: Reply): Promise<FileContent> {
  if (hasGap(reply.draftCs)) throw new AppError('reply_has_gaps');
  const paragraphs = reply.draftCs.split(/\n\s*\n/);
  if (reply.attachments.length > 0)
    paragraphs.push(
      ['Přílohy:', ...reply.attachments.map((file, index) => `${index + 1}. ${file.name}`)].join(
        '\n',
      ),
    );
  const blocks = paragraphs.map((text): ReportBlock => ({
    kind: 'paragraph',
    text,
    tone: text.startsWith('Věc:') ? 'strong' : undefined,
  }));
  const { renderReport } = await import('@haler/formats/pdf-kit');
  const bytes = await renderReport({
    title: subjectOf(reply),
    hideTitle: true,
    locale: 'cs',
    createdAt: scope.platform.clock.now(),
    blocks,
  });
  return { name: 'odpoved.pdf', contentType: 'application/pdf', bytes };
}

export const sendReply = (
  scope: Scope,
  replyId: string,
  { version, recipientBox }: Body<typeof dataBoxRoutes.sendReply>,
) =>
  holdingReplies(scope, async (): Promise<Reply> => {
    const { reply, letter, key } = await loadReply(scope, replyId);
    requireVersion(reply, version);
    const pdf = await replyPdf(scope, reply);
    if (promisesAttachment(reply.draftCs) && reply.attachments.length === 0)
      throw new AppError('reply_lacks_attachment');
    const box = letter.senderBox ?? recipientBox;
    if (!box) throw invalidField('recipientBox', 'required');
    const dispatch = await sendOnce(scope, key, {
      recipientBox: box,
      subject: subjectOf(reply),
      theirReference: referenceOf(letter),
      theirFileMark: letter.senderFileMark ?? letter.reading.fileMark,
      files: [pdf, ...(await Promise.all(reply.attachments.map(file => loadFile(scope, file.id))))],
    });
    return { ...reply, dispatch };
  });

/** A reply that turns out undeliverable opens its letter again. */
export const markReplied = on(dispatchChanged, async (scope, { key, dispatch }) => {
  if (!key.startsWith(REPLY_KEY) || dispatch.state === 'delivered') return;
  const { letter } = await loadReply(scope, key.slice(REPLY_KEY.length));
  const state =
    dispatch.state === 'undeliverable' ? 'new' : letter.state === 'done' ? 'done' : 'replied';
  await saveLetter(scope, letter.id, { state, version: letter.version + 1 });
});
