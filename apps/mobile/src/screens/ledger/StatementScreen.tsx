import { ledgerRoutes, type LedgerWord } from '@haler/contract/ledger';
import { sumBy } from '@haler/core';
import { balanceSheet, profitAndLoss, type AccountTotals } from '@haler/core/ledger';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  Card,
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  Text,
  ValueRow,
  usePeriod,
} from '../../components/common';
import { NoEntries } from '../../components/ledger/NoEntries';
import { ReportBar } from '../../components/ledger/ReportBar';
import { Turnover } from '../../components/ledger/Turnover';
import { go, useApiQuery, useFormat, useParams } from '../../hooks';
import { useLedger } from '../../hooks/ledger/useLedger';

/** A stock receipt is credited here until the supplier's bill is saved as an expense for goods. */
const GOODS_SOLD = '504';

export default function StatementScreen() {
  const { t } = useTranslation('ledger');
  const format = useFormat();
  const { say } = useLedger();
  const params = useParams<'LedgerStatement'>();
  const report =
    (['profitAndLoss', 'balanceSheet'] as const).find(one => one === params.report) ??
    'trialBalance';
  const period = usePeriod('thisYear');
  const query = useApiQuery(ledgerRoutes.trialBalance, { query: period.range });
  const open = (account: string) => () =>
    void go.to('LedgerJournal', { account, period: period.name });

  const figure = (word: LedgerWord, amount: number, total = true) => (
    <ValueRow total={total} label={say(word)} value={format.money(amount, 'CZK')} />
  );
  const section = (word: LedgerWord, { items }: ReturnType<typeof profitAndLoss>['costs']) => (
    <RowGroup label={say(word)}>
      {items.map(({ code, name, amount }) => (
        <ListRow
          key={code}
          title={name}
          subtitle={code}
          right={<Text variant="strong">{format.amount(amount)}</Text>}
          onPress={open(code)}
        />
      ))}
    </RowGroup>
  );

  function statement(accounts: AccountTotals[]) {
    if (accounts.length === 0) return <NoEntries period={period} />;
    if (report === 'profitAndLoss') {
      const { revenue, costs, profit } = profitAndLoss(accounts);
      return (
        <>
          <Card>
            {figure('revenue', revenue.total, false)}
            {figure('costs', costs.total, false)}
            {figure('result', profit)}
          </Card>
          {costs.items.some(({ code, amount }) => code.startsWith(GOODS_SOLD) && amount < 0) && (
            <Banner tone="warning" message={t('goodsWithoutBill')} />
          )}
          {section('revenue', revenue)}
          {section('costs', costs)}
        </>
      );
    }
    if (report === 'balanceSheet') {
      const { assets, equity, liabilities, result, funding } = balanceSheet(accounts);
      return (
        <>
          <Card>
            {figure('assets', assets.total)}
            {figure('equity', equity.total, false)}
            {figure('result', result, false)}
            {figure('liabilities', liabilities.total, false)}
            {figure('funding', funding)}
          </Card>
          {section('assets', assets)}
          {section('equity', equity)}
          {section('liabilities', liabilities)}
        </>
      );
    }
    const total = (side: 'opening' | 'debit' | 'credit' | 'closing') =>
      sumBy(accounts, one => one[side]);
    return (
      <>
        <Turnover
          title={`${say('total')} (CZK)`}
          totals={{
            opening: total('opening'),
            debit: total('debit'),
            credit: total('credit'),
            closing: total('closing'),
          }}
        />
        {accounts.map(one => (
          <Turnover
            key={one.code}
            title={`${one.code} ${one.name}`}
            totals={one}
            onPress={open(one.code)}
          />
        ))}
      </>
    );
  }

  return (
    <Screen title={say(report)}>
      <ReportBar period={period} report={report} />
      {!!query.data?.waiting && (
        <Banner tone="warning" message={t('waiting', { number: query.data.waiting })} />
      )}
      <QueryView query={query}>{({ accounts }) => statement(accounts)}</QueryView>
    </Screen>
  );
}
