import { expenseRoutes } from '@haler/contract/expenses';
import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { Button, MenuButton, QueryView, Screen } from '../../components/common';
import { ExpenseDetails } from '../../components/expenses/ExpenseDetails';
import {
  call,
  confirm,
  go,
  useAction,
  useApiAction,
  useApiQuery,
  useMay,
  useParams,
  useToday,
} from '../../hooks';

export default function ExpenseScreen() {
  const { t } = useTranslation(['expenses', 'common']);
  const params = useParams<'Expense'>();
  const today = useToday();
  const query = useApiQuery(expenseRoutes.get, { params });
  const expense = useMay('write') && query.data && !query.data.voidedAt ? query.data : undefined;
  const voiding = useApiAction(expenseRoutes.void, { success: t('wasVoided') });
  const paying = useAction(
    async () =>
      expense && call(expenseRoutes.correct, { params, body: { ...expense, paidDate: today } }),
    { success: t('common:saved') },
  );

  async function askToVoid() {
    const question = {
      title: t('voidTitle'),
      message: t('voidMessage'),
      action: t('void'),
      destructive: true,
    };
    if (await confirm(question)) voiding.mutate({ params });
  }

  return (
    <Screen
      title={t('expense')}
      headerRight={
        <MenuButton
          title={t('expense')}
          actions={[
            expense && { label: t('void'), icon: Ban, destructive: true, onPress: askToVoid },
          ]}
        />
      }
      footer={
        expense && (
          <>
            <Button
              grow
              variant="secondary"
              icon={Pencil}
              label={t('correct')}
              onPress={() => go.to('CorrectExpense', params)}
            />
            {!expense.paidDate && (
              <Button
                grow
                label={t('paidToday')}
                busy={paying.isPending}
                onPress={() => paying.mutate()}
              />
            )}
          </>
        )
      }
    >
      <QueryView query={query}>{data => <ExpenseDetails expense={data} />}</QueryView>
    </Screen>
  );
}
