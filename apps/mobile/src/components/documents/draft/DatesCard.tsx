import { hasDueDate, isTaxDocument } from '@haler/core/documents';
import { useTranslation } from 'react-i18next';
import { useDocumentWords } from '../../../hooks/documents/useDocumentWords';
import { Card, DateInput, Input, Select, SideBySide } from '../../common';
import { currencyOptions, FREE_TYPES, type Editing } from './choices';

export function DatesCard({ content, frozen, change, doubts }: Editing) {
  const { t } = useTranslation('documents');
  const words = useDocumentWords();
  const { type } = content;
  return (
    <Card>
      {doubts.includes('type') && (
        <Select
          doubtful
          label={t('fields.type')}
          options={[...new Set([...FREE_TYPES, type])].map(value => ({
            value,
            label: words.typeName(value),
          }))}
          value={type}
          onChange={chosen => change({ type: chosen })}
        />
      )}
      <SideBySide>
        <DateInput
          label={t('fields.issueDate')}
          value={frozen.issueDate}
          onChange={day => change({ issueDate: day || null })}
        />
        {hasDueDate(type) && (
          <DateInput
            label={t(type === 'quote' ? 'fields.validUntil' : 'fields.dueDate')}
            doubtful={doubts.includes('dueDate')}
            value={frozen.dueDate ?? ''}
            onChange={day => change({ dueDate: day || null })}
          />
        )}
      </SideBySide>
      {isTaxDocument(frozen) && (
        <DateInput
          label={t(type === 'credit' ? 'fields.reasonDate' : 'fields.taxableDate')}
          term={type === 'credit' ? undefined : 'duzp'}
          disabled={type === 'paymentTax'}
          value={frozen.taxableDate ?? ''}
          onChange={day => change({ taxableDate: day || null })}
        />
      )}
      <SideBySide>
        <Select
          label={t('fields.language')}
          icon={null}
          doubtful={doubts.includes('language')}
          options={words.languages}
          value={frozen.language}
          onChange={language => change({ language })}
        />
        <Input
          disabled
          label={t('fields.number')}
          value=""
          placeholder={t('draft.numberOnIssue')}
        />
      </SideBySide>
      {doubts.includes('currency') && (
        <Select
          doubtful
          label={t('fields.currency')}
          options={currencyOptions(frozen.currency)}
          value={frozen.currency}
          onChange={currency => change({ currency, fxRate: null, accountId: null })}
        />
      )}
    </Card>
  );
}
