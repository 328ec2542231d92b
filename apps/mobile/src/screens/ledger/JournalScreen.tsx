import { ledgerRoutes, type LedgerEntry } from '@haler/contract/ledger';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Column,
  Divider,
  PagedList,
  Screen,
  Text,
  isPeriodName,
  usePeriod,
} from '../../components/common';
import { NoEntries } from '../../components/ledger/NoEntries';
import { ReportBar } from '../../components/ledger/ReportBar';
import { Turnover } from '../../components/ledger/Turnover';
import {
  confirm,
  go,
  useApiAction,
  useApiQuery,
  useFormat,
  usePagedQuery,
  useParams,
} from '../../hooks';
import { useLedger } from '../../hooks/ledger/useLedger';

function EntryCard({
  entry: { id, number, date, kind, text, lines, reverses, reversible },
}: {
  entry: LedgerEntry;
}) {
  const { t } = useTranslation('ledger');
  const format = useFormat();
  const { say, nameOf, mayWrite } = useLedger();
  const reverse = useApiAction(ledgerRoutes.reverse);
  const askToReverse = async () =>
    (await confirm({
      title: t('reverse'),
      message: t('reverseHint'),
      action: t('reverse'),
      destructive: true,
    })) && reverse.mutate({ params: { entryId: id } });
  return (
    <Card gap="sm">
      <Column gap="none">
        <Text variant="strong">{text || say(kind)}</Text>
        <Text variant="small" color="muted">
          {[
            `#${number}`,
            format.shortDay(date),
            reverses ? `${say('reverses')} #${reverses}` : say(kind),
          ].join(' · ')}
        </Text>
      </Column>
      {lines.map(({ debit, credit, amount }, at) => (
        <Column key={at} gap="xs">
          <Divider />
          <Text variant="strong">{format.money(amount, 'CZK')}</Text>
          {(
            [
              ['debit', debit],
              ['credit', credit],
            ] as const
          ).map(([side, code]) => (
            <Text key={side} variant="small">
              <Text variant="small" color="muted">
                {say(side)}:
              </Text>{' '}
              {nameOf(code)}
            </Text>
          ))}
        </Column>
      ))}
      {reversible && mayWrite && (
        <Button
          small
          variant="tinted"
          label={t('reverse')}
          busy={reverse.isPending}
          onPress={askToReverse}
        />
      )}
    </Card>
  );
}

/** With an account, it is that account's ledger. */
export default function JournalScreen() {
  const { t } = useTranslation(['ledger', 'common']);
  const { say, nameOf, mayWrite } = useLedger();
  const { account, period: asked } = useParams<'LedgerJournal'>();
  const period = usePeriod(isPeriodName(asked) ? asked : 'thisYear');
  const entries = usePagedQuery(ledgerRoutes.journal, { query: { ...period.range, account } });
  const balance = useApiQuery(
    ledgerRoutes.trialBalance,
    { query: period.range },
    { enabled: !!account },
  );
  const totals = balance.data?.accounts.find(one => one.code === account);
  return (
    <Screen
      title={account ? `${say('account')} ${account}` : say('journal')}
      scroll={false}
      action={mayWrite && { label: t('common:add'), onPress: () => go.to('LedgerEntry') }}
    >
      <PagedList
        query={entries}
        header={
          <Column>
            <ReportBar period={period} report="journal" account={account} />
            {totals && <Turnover title={nameOf(totals.code)} totals={totals} />}
          </Column>
        }
        renderItem={entry => <EntryCard entry={entry} />}
        empty={<NoEntries period={period} />}
      />
    </Screen>
  );
}
