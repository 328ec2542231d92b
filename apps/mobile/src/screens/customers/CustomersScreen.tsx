import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  EmptyState,
  ItemCard,
  PagedList,
  Screen,
  SearchField,
  WaitingList,
} from '../../components/common';
import { customerFacts } from '../../components/customers/SavedMatches';
import { go, useMay, useWaiting } from '../../hooks';
import { useSavedCustomers } from '../../hooks/customers/useCustomers';

export default function CustomersScreen() {
  const { t } = useTranslation(['customers', 'common']);
  const [search, setSearch] = useState('');
  const customers = useSavedCustomers(search);
  const hasWaiting = useWaiting('customer').length > 0;
  const mayWrite = useMay('write');
  const add = (label: string) =>
    mayWrite && { label, onPress: () => go.to('NewCustomer', search ? { search } : undefined) };

  const empty = search ? (
    <EmptyState
      icon={SearchX}
      title={t('common:nothingFound')}
      hint={t(mayWrite ? 'noMatchHint' : 'common:nothingFoundHint')}
      action={add(t('searchRegister'))}
    />
  ) : (
    !hasWaiting && (
      <EmptyState
        icon={Users}
        title={t('empty')}
        hint={mayWrite ? t('emptyHint') : undefined}
        action={add(t('add'))}
      />
    )
  );

  return (
    <Screen title={t('title')} action={add(t('common:add'))} scroll={false}>
      <PagedList
        query={customers}
        header={
          <>
            <SearchField value={search} onChange={setSearch} placeholder={t('search')} />
            <WaitingList kind="customer" onEdit={({ id }) => go.to('EditCustomer', { id })} />
          </>
        }
        renderItem={one => (
          <ItemCard
            left={<Avatar name={one.name} />}
            title={one.name}
            subtitle={customerFacts(one)}
            onPress={() => go.to('Customer', { id: one.id })}
          />
        )}
        empty={empty}
      />
    </Screen>
  );
}
