import { botRoutes, type BotTurn } from '@haler/contract/bot';
import { fileRoutes } from '@haler/contract/files';
import { useState } from 'react';
import {
  call,
  enterCompany,
  newId,
  useAction,
  useCompany,
  usePagedQuery,
  type LocalFile,
} from '..';

/** A message on its way. It keeps its id and uploads, so trying again does nothing twice. */
export interface Outgoing {
  id: string;
  /** For a button, its label. */
  text: string;
  button?: string;
  files: LocalFile[];
  fileIds: string[];
}

async function deliver({ id, text, button, files, fileIds }: Outgoing): Promise<BotTurn> {
  for (const file of files.slice(fileIds.length)) {
    fileIds.push((await call(fileRoutes.upload, { files: [file] })).id);
  }
  return call(botRoutes.send, { body: { id, button, fileIds, text: button ? '' : text } });
}

/** The active company's chat, oldest turn first. */
export function useChat() {
  const company = useCompany();
  const history = usePagedQuery(botRoutes.history, {}, { every: 30_000, keepPrevious: false });
  // An answer is shown at once, before the history has been fetched again.
  const [answered, setAnswered] = useState<{ companyId: string; turn: BotTurn } | null>(null);
  const sending = useAction(deliver, { onError: () => true });
  const stored = [...history.items].reverse();
  const isNew =
    answered?.companyId === company.id && !stored.some(turn => turn.id === answered.turn.id);

  function post(message: Outgoing) {
    sending.mutate(message, {
      onSuccess(turn) {
        setAnswered({ companyId: company.id, turn });
        const moved = turn.replies.find(reply => reply.open?.kind === 'company')?.open;
        if (moved && moved.id !== company.id) enterCompany(moved.id, '/bot');
      },
    });
  }

  const outgoing = sending.isPending || sending.isError ? sending.variables : undefined;
  return {
    history,
    turns: isNew ? [...stored, answered.turn] : stored,
    outgoing,
    busy: sending.isPending,
    failure: sending.error,
    send: (message: Partial<Pick<Outgoing, 'text' | 'button' | 'files'>>) =>
      post({ id: newId(), text: '', files: [], fileIds: [], ...message }),
    retry: () => outgoing && post(outgoing),
    giveUp: sending.reset,
  };
}
