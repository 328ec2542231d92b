import { expenseRoutes } from '@haler/contract/expenses';
import { useTranslation } from 'react-i18next';
import { Pending, Screen } from '../../components/common';
import { ExpenseForm } from '../../components/expenses/ExpenseForm';
import { call, go, useApiQuery, useParams } from '../../hooks';

export default function CorrectExpenseScreen() {
  const { t } = useTranslation('expenses');
  const { id } = useParams<'CorrectExpense'>();
  const query = useApiQuery(expenseRoutes.get, { params: { id } });
  if (!query.data) {
    return (
      <Screen title={t('correctTitle')}>
        <Pending query={query} />
      </Screen>
    );
  }
  const { version } = query.data;
  return (
    <ExpenseForm
      title={t('correctTitle')}
      initial={query.data}
      saved={{ id, version }}
      save={fields => call(expenseRoutes.correct, { params: { id }, body: { ...fields, version } })}
      onSaved={() => go.backTo('Expense', { id })}
    />
  );
}
