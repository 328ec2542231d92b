import { errorText } from '@haler/contract';
import { expenseRoutes } from '@haler/contract/expenses';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Screen, Skeleton } from '../../components/common';
import { ExpenseForm } from '../../components/expenses/ExpenseForm';
import { ReadingProgress } from '../../components/expenses/ReadingProgress';
import { SourceChoice } from '../../components/expenses/SourceChoice';
import {
  call,
  canOpen,
  describeError,
  go,
  hasCode,
  isUnanswered,
  newId,
  useApiQuery,
  useLanguage,
  useToday,
} from '../../hooks';
import { blankExpense } from '../../hooks/expenses/expense-form';
import { useReading } from '../../hooks/expenses/useReading';

const PLAN_LINK = '/settings/plan';

export default function NewExpenseScreen() {
  const { t } = useTranslation(['expenses', 'common']);
  const [language, today] = [useLanguage(), useToday()];
  const [id] = useState(() => newId());
  const quota = useApiQuery(expenseRoutes.quota, undefined, { offline: false });
  const { reading, read, retry } = useReading();
  const [byHand, setByHand] = useState(false);
  const limit = quota.data?.limit ?? null;
  const left = quota.data && limit !== null ? Math.max(limit - quota.data.used, 0) : null;
  // Once the form is open it stays, even if readings come back with a new plan or month.
  useEffect(() => {
    if (left === 0 && !reading) setByHand(true);
  }, [left, reading]);

  if (reading?.step === 'uploading' || reading?.step === 'reading') {
    return (
      <Screen title={t('new')}>
        <ReadingProgress step={reading.step} file={reading.file} />
      </Screen>
    );
  }
  if (!reading && !byHand) {
    return (
      <Screen title={t('new')}>
        {quota.error && !isUnanswered(quota.error) && (
          <Banner
            tone="warning"
            message={t('quotaUnknown')}
            action={{ label: t('common:retry'), onPress: quota.refetch }}
          />
        )}
        {quota.isLoading || left === 0 ? (
          <Skeleton cards={1} />
        ) : (
          <SourceChoice readingsLeft={left} onFile={read} onByHand={() => setByHand(true)} />
        )}
      </Screen>
    );
  }

  const proposal = reading?.step === 'read' ? reading.proposal : undefined;
  const failure = reading?.step === 'failed' ? reading : undefined;
  const usedUp = failure ? hasCode(failure.error, 'plan_limit') : !proposal && left === 0;
  const notice = usedUp ? (
    <Banner
      message={errorText('plan_limit', language, { limit: 'readingsPerMonth', max: limit ?? 0 })}
      action={
        canOpen(PLAN_LINK) && {
          label: t('common:upgrade.seePlans'),
          onPress: () => go.link(PLAN_LINK),
        }
      }
    />
  ) : (
    failure && (
      <Banner
        tone="warning"
        title={t('notRead')}
        message={describeError(failure.error)}
        action={{ label: t('common:retry'), onPress: retry }}
      />
    )
  );
  return (
    <ExpenseForm
      title={proposal ? t('check') : t('new')}
      initial={proposal?.fields ?? { ...blankExpense(today), fileId: failure?.fileId ?? null }}
      proposal={proposal}
      notice={notice}
      save={fields =>
        call(expenseRoutes.create, {
          body: { ...fields, id, source: proposal?.source ?? 'manual' },
        })
      }
      onSaved={() => go.backTo('Expenses')}
    />
  );
}
