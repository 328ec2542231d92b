import type { SimilarExpense } from '@haler/contract/expenses';
import { EXPENSE_WARNING_TEXTS, type ExpenseWarning } from '@haler/core/expenses';
import Copy from 'lucide-react-native/icons/copy';
import { useTranslation } from 'react-i18next';
import { go, useFormat } from '../../hooks';
import { Banner } from '../common';

interface Props {
  duplicates?: readonly SimilarExpense[];
  warnings?: readonly ExpenseWarning[];
  supplierWarnings?: readonly string[];
}

export function ExpenseNotices({
  duplicates: [twin] = [],
  warnings = [],
  supplierWarnings = [],
}: Props) {
  const { t } = useTranslation('expenses');
  const format = useFormat();
  return (
    <>
      {twin && (
        <Banner
          tone="warning"
          icon={Copy}
          title={t('duplicateTitle')}
          message={[
            twin.supplierName,
            format.day(twin.date),
            format.money(twin.totalGross, twin.currency),
          ]
            .filter(Boolean)
            .join(' · ')}
          action={{ label: t('seeSaved'), onPress: () => go.to('Expense', { id: twin.id }) }}
        />
      )}
      {supplierWarnings.length > 0 && (
        <Banner tone="bad" title={t('supplierWarning')} message={supplierWarnings.join('\n')} />
      )}
      {warnings.map(warning => (
        <Banner
          key={warning}
          tone="warning"
          message={EXPENSE_WARNING_TEXTS[warning][format.language]}
        />
      ))}
    </>
  );
}
