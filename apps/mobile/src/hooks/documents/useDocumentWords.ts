import { DOCUMENT_TYPE_NAMES, type DocumentRow } from '@haler/contract/documents';
import { daysBetween, DOCUMENT_LANGUAGES } from '@haler/core';
import { PAYMENT_METHODS, type DocumentType } from '@haler/core/documents';
import { useTranslation } from 'react-i18next';
import { useFormat, useToday } from '..';

/** How documents are named and described, wherever they are shown. */
export function useDocumentWords() {
  const { t } = useTranslation('documents');
  const format = useFormat();
  const today = useToday();
  const typeName = (type: DocumentType) => DOCUMENT_TYPE_NAMES[type][format.language];

  /** The one date that matters now. */
  function timing(row: DocumentRow): string {
    const { state, type, dueDate, issueDate, owed, paidOn, invoiced } = row;
    if (state === 'draft') return t('timing.notIssued');
    if (paidOn) return t('timing.paid', { day: format.shortDay(paidOn) });
    if (state === 'overdue' && dueDate)
      return t('timing.late', { count: daysBetween(dueDate, today) });
    if (type === 'quote' && dueDate && state !== 'cancelled' && !invoiced)
      return t('timing.validUntil', { day: format.shortDay(dueDate) });
    return owed > 0 && dueDate
      ? t('timing.due', { day: format.shortDay(dueDate) })
      : t('timing.issued', { day: format.shortDay(issueDate) });
  }

  return {
    typeName,
    timing,
    /** "Invoice 20270012". */
    name: ({ type, number }: Pick<DocumentRow, 'type' | 'number'>) =>
      `${typeName(type)} ${number ?? ''}`.trim(),
    languages: DOCUMENT_LANGUAGES.map(value => ({ value, label: t(`languages.${value}`) })),
    methods: PAYMENT_METHODS.map(value => ({ value, label: t(`methods.${value}`) })),
  };
}
