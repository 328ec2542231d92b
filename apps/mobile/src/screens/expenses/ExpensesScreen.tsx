import { expenseRoutes, type ExpenseFilter } from '@haler/contract/expenses';
import type { ExpenseCategory } from '@haler/core/expenses';
import Camera from 'lucide-react-native/icons/camera';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  FilterPills,
  PagedList,
  PeriodPill,
  Row,
  Screen,
  SearchField,
  usePeriod,
} from '../../components/common';
import { CategoryDonut } from '../../components/expenses/CategoryDonut';
import { DropBanner } from '../../components/expenses/DropBanner';
import { ExpenseCard } from '../../components/expenses/ExpenseCard';
import { ExportButton } from '../../components/exports/ExportButton';
import { go, useApiQuery, useDebounced, useIsCramped, useMay, usePagedQuery } from '../../hooks';
import { readOnNextScreen } from '../../hooks/expenses/useReading';

export default function ExpensesScreen() {
  const { t } = useTranslation(['expenses', 'common']);
  const mayWrite = useMay('write');
  const cramped = useIsCramped();
  const period = usePeriod();
  const [typed, setTyped] = useState('');
  const [state, setState] = useState<ExpenseFilter['state']>();
  const [category, setCategory] = useState<ExpenseCategory>();
  const search = useDebounced(typed).trim().slice(0, 100) || undefined;
  const filter = { ...period.range, search, state };
  const expenses = usePagedQuery(expenseRoutes.list, { query: { ...filter, category } });
  const summary = useApiQuery(
    expenseRoutes.summary,
    { query: filter },
    { keepPrevious: true },
  ).data;
  const filtered = Boolean(search || state || category || period.name !== 'all');
  const add = mayWrite && { label: t('add'), icon: Camera, onPress: () => go.to('NewExpense') };

  const header = (
    <>
      {mayWrite && <DropBanner onDrop={readOnNextScreen} />}
      <SearchField value={typed} onChange={setTyped} placeholder={t('search')} />
      <FilterPills
        label={t('show')}
        value={state}
        onChange={setState}
        options={[
          { value: undefined, label: t('common:all') },
          { value: 'unpaid', label: t('unpaid') },
          { value: 'voided', label: t('voided') },
        ]}
      />
      {cramped && <PeriodPill period={period} />}
      {summary && (summary.count > 0 || category) && state !== 'voided' && (
        <CategoryDonut summary={summary} chosen={category} onChoose={setCategory} />
      )}
    </>
  );
  return (
    <Screen
      title={t('title')}
      scroll={false}
      headerRight={
        <Row gap="sm">
          {!cramped && <PeriodPill period={period} />}
          <ExportButton range={period.range} />
        </Row>
      }
    >
      <PagedList
        query={expenses}
        header={header}
        renderItem={expense => <ExpenseCard expense={expense} />}
        empty={
          filtered ? (
            <EmptyState
              icon={SearchX}
              title={t('common:nothingFound')}
              hint={t('common:nothingFoundHint')}
            />
          ) : (
            <EmptyState
              icon={ReceiptText}
              title={t('empty')}
              hint={mayWrite ? t('emptyHint') : undefined}
              action={add}
            />
          )
        }
      />
    </Screen>
  );
}
