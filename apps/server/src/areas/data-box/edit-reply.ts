import type { Body } from '@haler/contract';
import type { dataBoxRoutes } from '@haler/contract/data-box';
import { eq } from 'drizzle-orm';
import { AppError, keepFile, requireVersion, type Scope } from '../../platform';
import { describeFile } from './store-letter';
import { replies } from './tables';
import { holdingReplies, loadReply } from './view-reply';

export const editReply = (
  scope: Scope,
  replyId: string,
  { version, draftCs, attachmentIds }: Body<typeof dataBoxRoutes.updateReply>,
) =>
  holdingReplies(scope, () =>
    scope.transact(async tx => {
      const { reply } = await loadReply(scope, replyId);
      if (reply.dispatch) throw new AppError('reply_already_sent');
      requireVersion(reply, version);
      const attachments = [];
      for (const fileId of new Set(attachmentIds))
        attachments.push(describeFile(await keepFile(scope, fileId)));
      const changes = { version: version + 1, draftCs, attachments };
      await tx.update(replies).set(changes).where(eq(replies.id, replyId));
      return { ...reply, ...changes };
    }),
  );
