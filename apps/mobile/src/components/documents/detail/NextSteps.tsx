import Repeat from 'lucide-react-native/icons/repeat';
import type { DocumentDetail } from '@haler/contract/documents';
import { recurringRoutes } from '@haler/contract/recurring';
import { asksForPayment } from '@haler/core/documents';
import { useTranslation } from 'react-i18next';
import { go, useApiQuery, useFormat, useMay } from '../../../hooks';
import { useDocumentWords } from '../../../hooks/documents/useDocumentWords';
import { Banner } from '../../common';

/** What the document is waiting for, other than its payment. */
export function NextSteps({
  document,
  onWriteOff,
}: {
  document: DocumentDetail;
  onWriteOff: () => void;
}) {
  const { t } = useTranslation(['documents', 'recurring']);
  const format = useFormat();
  const words = useDocumentWords();
  const mayWrite = useMay('write');
  const { id, currency, overpaid, owed, origin, related, actions } = document;
  const wantsRule =
    mayWrite &&
    !!origin?.recurring &&
    asksForPayment(document.type) &&
    document.state !== 'cancelled';
  const rules = useApiQuery(recurringRoutes.list, {}, { enabled: wantsRule }).data?.items;
  const taxDraft =
    mayWrite && related.find(one => one.type === 'paymentTax' && one.state === 'draft');
  const toRefund =
    document.type === 'credit' &&
    related.find(one => one.id === document.relatedDocId && one.overpaid > 0);
  return (
    <>
      {wantsRule && rules?.every(rule => rule.templateDocId !== id) && (
        <Banner
          icon={Repeat}
          message={t('recurring:asked')}
          action={{ label: t('recurring:setUp'), onPress: () => go.to('NewRule', { from: id }) }}
        />
      )}
      {taxDraft && (
        <Banner
          tone="warning"
          message={t('detail.taxDocumentDue')}
          action={{
            label: t('draft.title'),
            onPress: () => go.to('Document', { id: taxDraft.id }),
          }}
        />
      )}
      {overpaid > 0 && (
        <Banner
          tone="warning"
          message={t('detail.dueBack', { amount: format.money(overpaid, currency) })}
        />
      )}
      {toRefund && (
        <Banner
          tone="warning"
          message={t('detail.dueBack', { amount: format.money(toRefund.overpaid, currency) })}
          action={{
            label: words.name(toRefund),
            onPress: () => go.to('Document', { id: toRefund.id }),
          }}
        />
      )}
      {actions.includes('writeOff') && (
        <Banner
          message={t('detail.smallRest', { amount: format.money(owed, currency) })}
          action={{ label: t('actions.writeOff'), onPress: onWriteOff }}
        />
      )}
    </>
  );
}
