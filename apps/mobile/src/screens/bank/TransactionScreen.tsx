import { bankRoutes, type BankTransaction } from '@haler/contract/bank';
import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { MatchPicker } from '../../components/bank/MatchPicker';
import { MatchBadge } from '../../components/bank/TransactionCard';
import {
  Banner,
  Button,
  Card,
  ListRow,
  QueryView,
  RowGroup,
  Screen,
  Text,
  ValueRow,
} from '../../components/common';
import { confirm, go, useApiAction, useApiQuery, useFormat, useMay, useParams } from '../../hooks';

function Details({ transaction }: { transaction: BankTransaction }) {
  const { t } = useTranslation('bank');
  const { money, day } = useFormat();
  const { amount, currency, variableSymbol, counterAccount, message } = transaction;
  return (
    <Card gap="sm">
      <Text variant="heading">{transaction.counterparty ?? t('noName')}</Text>
      <Text variant="figure" color={amount > 0 ? 'good' : 'text'} figures>
        {money(amount, currency)}
      </Text>
      <MatchBadge transaction={transaction} />
      <ValueRow label={t('transaction.date')} value={day(transaction.date)} />
      <ValueRow
        label={t('transaction.symbol')}
        term="variableSymbol"
        value={variableSymbol ?? '–'}
      />
      {counterAccount && <ValueRow label={t('transaction.account')} value={counterAccount} />}
      {message && <ValueRow label={t('transaction.message')} value={message} />}
      <ValueRow label={t('transaction.source')} value={t(`source.${transaction.source}`)} />
    </Card>
  );
}

function Matching({ transaction }: { transaction: BankTransaction }) {
  const { t } = useTranslation('bank');
  const { money } = useFormat();
  const mayWrite = useMay('write');
  const { id, currency, matches, verified, overpaid, unmatched } = transaction;
  const call = { params: { transactionId: id } };
  const unmatch = useApiAction(bankRoutes.unmatch, { success: t('match.undone') });
  const dismiss = useApiAction(bankRoutes.dismiss);

  async function askToUndo() {
    const action = t('match.undo');
    if (await confirm({ title: action, message: t('match.undoHint'), action, destructive: true }))
      unmatch.mutate(call);
  }
  async function askToDismiss() {
    const action = t('transaction.dismiss');
    const sure = await confirm({
      title: action,
      message: t('transaction.dismissHint'),
      action,
      destructive: true,
    });
    if (sure) dismiss.mutate(call, { onSuccess: () => go.back() });
  }

  return (
    <>
      {!verified && matches.length === 0 && (
        <Banner
          tone="warning"
          message={t('transaction.unverified')}
          action={mayWrite && { label: t('transaction.dismiss'), onPress: askToDismiss }}
        />
      )}
      {overpaid > 0 && (
        <Banner
          tone="warning"
          message={t('transaction.overpaid', { amount: money(overpaid, currency) })}
        />
      )}
      {matches.length > 0 && (
        <RowGroup label={t('match.paid')}>
          {matches.map(({ documentId, number, amount }) => (
            <ListRow
              key={documentId}
              icon={FileText}
              title={number}
              value={money(amount, currency)}
              onPress={() => go.link(`/documents/${documentId}`)}
            />
          ))}
        </RowGroup>
      )}
      {mayWrite && matches.length > 0 && (
        <Button
          variant="dangerTinted"
          label={t('match.undo')}
          busy={unmatch.isPending}
          onPress={askToUndo}
        />
      )}
      {mayWrite && unmatched > 0 && <MatchPicker transaction={transaction} />}
    </>
  );
}

export default function TransactionScreen() {
  const { t } = useTranslation('bank');
  const { id } = useParams<'BankTransaction'>();
  const query = useApiQuery(bankRoutes.transaction, { params: { transactionId: id } });
  return (
    <Screen title={t('transaction.title')}>
      <QueryView query={query}>
        {transaction => (
          <>
            <Details transaction={transaction} />
            <Matching transaction={transaction} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
