import { TRANSACTION_FILTERS, bankRoutes, type TransactionFilter } from '@haler/contract/bank';
import Landmark from 'lucide-react-native/icons/landmark';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccountRow } from '../../components/bank/AccountRow';
import { ConnectRow } from '../../components/bank/ConnectRow';
import { StatementUpload } from '../../components/bank/StatementUpload';
import { TransactionCard } from '../../components/bank/TransactionCard';
import {
  EmptyState,
  FilterPills,
  ListRow,
  PagedList,
  RowGroup,
  Screen,
} from '../../components/common';
import { go, useApiQuery, useMay, usePagedQuery } from '../../hooks';

export default function BankScreen() {
  const { t } = useTranslation('bank');
  const mayWrite = useMay('write');
  const mayManage = useMay('manage');
  const [filter, setFilter] = useState<TransactionFilter>('all');
  const known = useApiQuery(bankRoutes.accounts).data?.items;
  const accounts = known ?? [];
  const transactions = usePagedQuery(bankRoutes.transactions, { query: { filter } });
  const filters = TRANSACTION_FILTERS.map(value => ({ value, label: t(`filter.${value}`) }));

  const header = (
    <>
      <RowGroup>
        {accounts.map(account => (
          <AccountRow
            key={account.id}
            account={account}
            onPress={() => go.to('BankAccount', { id: account.id })}
          />
        ))}
        {mayManage && known && <ConnectRow accounts={known} />}
        {mayWrite && (
          <ListRow
            icon={Mail}
            title={t('notices.title')}
            subtitle={t('notices.hint')}
            onPress={() => go.to('BankNotices')}
          />
        )}
      </RowGroup>
      {mayWrite && <StatementUpload accounts={accounts} />}
      <FilterPills options={filters} value={filter} onChange={setFilter} />
    </>
  );
  const empty =
    filter === 'all' ? (
      <EmptyState icon={Landmark} title={t('empty')} hint={mayWrite ? t('emptyHint') : undefined} />
    ) : (
      <EmptyState
        icon={Landmark}
        title={t(`none.${filter}`)}
        action={{ label: t('showAll'), onPress: () => setFilter('all') }}
      />
    );
  return (
    <Screen title={t('title')} scroll={false}>
      <PagedList
        query={transactions}
        header={header}
        renderItem={one => <TransactionCard transaction={one} />}
        empty={empty}
      />
    </Screen>
  );
}
