import { documentRoutes, type DocumentDetail } from '@haler/contract/documents';
import { stockRoutes } from '@haler/contract/stock';
import type { FrozenDocument } from '@haler/core/documents';
import { useTranslation } from 'react-i18next';
import {
  call,
  confirm,
  go,
  toast,
  useAction,
  useDiscardGuard,
  useFormat,
  useOnline,
  useWaiting,
  useWaitingActions,
} from '..';
import { askingBelowZero } from '../stock/below-zero';
import { useDocumentWords } from './useDocumentWords';
import type { useDraft } from './useDraft';

interface Options {
  id: string;
  draft: ReturnType<typeof useDraft>;
  /** What the user is looking at. */
  shown: FrozenDocument | undefined;
  onBlocked: () => void;
  onIssued: () => unknown;
}

/** Saving, previewing, issuing and discarding a draft, and where each leads. */
export function useDraftCommands({ id, draft, shown, onBlocked, onIssued }: Options) {
  const { t } = useTranslation(['documents', 'common']);
  const format = useFormat();
  const words = useDocumentWords();
  const online = useOnline();
  const leave = useDiscardGuard(draft.dirty);
  const waiting = useWaiting('draft').find(item => item.id === id);
  const dropWaiting = useWaitingActions().discard;
  const params = { documentId: id };
  const label = [
    words.typeName(draft.content.type),
    shown?.customer?.name,
    shown && format.money(shown.totals.payable, shown.currency),
  ]
    .filter(Boolean)
    .join(' · ');

  /** Undefined when it was refused, which has been shown. */
  const store = () => draft.save(label).catch(() => undefined);

  /** The server's copy. Without a connection the form stays as it is, and says so. */
  async function storeOnServer(): Promise<DocumentDetail | undefined> {
    if (!online) return void toast.error(t('draft.needsConnection'));
    const saved = await store();
    if (saved === null) {
      toast.error(t('draft.onlySaved'));
      leave(go.back);
    }
    return saved ?? undefined;
  }

  const issue = useAction(async ({ thenSend }: { thenSend: boolean }) => {
    const saved = await storeOnServer();
    if (!saved) return;
    const blocker = saved.review?.problems.find(problem => problem.blocks);
    if (blocker) {
      toast.error(blocker.text);
      return onBlocked();
    }
    // Only a total that the user has seen is issued.
    if (saved.frozen.totals.payable !== shown?.totals.payable)
      return toast.info(t('draft.totalChanged'));
    const issued = await askingBelowZero(async allowed => {
      if (allowed) await call(stockRoutes.allowShortfall, { params });
      return call(documentRoutes.issue, { params, body: { version: saved.version } });
    });
    if (!issued) return;
    toast.success(t('draft.issued', { name: words.name(issued) }));
    let moved: unknown;
    leave(() => (moved = onIssued()));
    await moved;
    if (thenSend) go.to('SendDocument', { id });
  });

  const discard = useAction(async () => {
    if (draft.saved) await call(documentRoutes.discard, { params });
    if (waiting) await dropWaiting.mutateAsync(waiting);
    leave(go.back);
  });

  return {
    issue,
    async save() {
      const saved = await store();
      if (saved) toast.success(t('draft.saved'));
      if (saved !== undefined) leave(go.back);
    },
    preview: async () => (await storeOnServer()) && go.to('DocumentPdf', { id }),
    async discard() {
      const question = {
        title: t('ask.discard.title'),
        message: t('ask.discard.message'),
        action: t('actions.discard'),
      };
      const isBlank = !draft.dirty && !draft.saved && !waiting;
      if (
        isBlank ||
        (await confirm({ ...question, cancel: t('common:discardChanges.keep'), destructive: true }))
      )
        discard.mutate();
    },
  };
}
