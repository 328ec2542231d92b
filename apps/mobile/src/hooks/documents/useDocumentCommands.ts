import { deliveryRoutes } from '@haler/contract/delivery';
import { documentRoutes, type DocumentRow } from '@haler/contract/documents';
import { useTranslation } from 'react-i18next';
import {
  call,
  confirm,
  go,
  hasCode,
  newId,
  shareFile,
  toast,
  useAction,
  useMay,
  useServerInfo,
} from '..';

/** What one tap does to a document. The commands share one action, so only one runs at a time. */
export function useDocumentCommands({ id, state, sentAt }: DocumentRow) {
  const { t } = useTranslation(['documents', 'delivery', 'common']);
  const canSendMail = useServerInfo().data?.canSendMail ?? true;
  const mayWrite = useMay('write');
  const action = useAction((work: () => Promise<unknown>) => work());
  const run = (work: () => Promise<unknown>) => () =>
    void (action.isPending || action.mutate(work));
  const params = { documentId: id };
  const open = (draft: { id: string }) => go.to('Document', { id: draft.id });
  const writeReminder = () => go.to('SendDocument', { id, kind: 'reminder' });

  async function remind() {
    if (!canSendMail) return writeReminder();
    try {
      const mail = await call(deliveryRoutes.remind, { params, body: {} });
      toast.success(
        t(mail.state === 'sent' ? 'delivery:remindedToday' : 'delivery:reminderQueued', {
          to: mail.to.join(', '),
        }),
      );
    } catch (error) {
      if (!hasCode(error, 'no_recipient')) throw error;
      writeReminder();
    }
  }

  const afterAsking =
    (key: 'discard' | 'cancel' | 'writeOff', work: () => Promise<unknown>) => async () => {
      const question = {
        title: t(`ask.${key}.title`),
        message: t(`ask.${key}.message`),
        action: t(`actions.${key}`),
      };
      if (
        await confirm({ ...question, cancel: t('common:goBack'), destructive: key !== 'writeOff' })
      )
        run(work)();
    };

  return {
    busy: action.isPending,
    send: () => go.to('SendDocument', { id }),
    writeReminder,
    remind: run(remind),
    share: run(async () => {
      const shared = await shareFile(await call(documentRoutes.pdf, { params }));
      if (shared && mayWrite && state !== 'draft' && !sentAt)
        await call(documentRoutes.markShared, { params });
    }),
    duplicate: run(async () =>
      open(await call(documentRoutes.duplicate, { params, body: { id: newId() } })),
    ),
    credit: run(async () =>
      open(await call(documentRoutes.credit, { params, body: { id: newId() } })),
    ),
    toInvoice: run(async () =>
      open(await call(documentRoutes.convert, { params, body: { id: newId(), to: 'invoice' } })),
    ),
    writeOff: afterAsking('writeOff', () =>
      call(documentRoutes.recordPayment, { params, body: { id: newId(), kind: 'writeOff' } }),
    ),
    cancel: afterAsking('cancel', () => call(documentRoutes.cancel, { params })),
    discard: afterAsking('discard', () => call(documentRoutes.discard, { params })),
  };
}
