import { stockRoutes } from '@haler/contract/stock';
import { isLow } from '@haler/core/stock';
import Package from 'lucide-react-native/icons/package';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Column,
  EmptyState,
  ItemCard,
  PagedList,
  Pill,
  Screen,
  SearchField,
  UpgradeBanner,
} from '../../components/common';
import { ItemSheet } from '../../components/stock/ItemSheet';
import { go, useDebounced, useFormat, useMay, usePagedQuery, usePlanHas } from '../../hooks';

export default function StockScreen() {
  const { t } = useTranslation(['stock', 'common']);
  const format = useFormat();
  const [search, setSearch] = useState('');
  const [adding, setAdding] = useState(false);
  const hasPlan = usePlanHas('stock');
  const items = usePagedQuery(stockRoutes.list, { query: { search: useDebounced(search) } });
  const add = useMay('write') &&
    hasPlan && { label: t('common:add'), onPress: () => setAdding(true) };
  return (
    <Screen title={t('title')} action={add} scroll={false}>
      <PagedList
        query={items}
        header={
          <Column>
            {!hasPlan && <UpgradeBanner feature="stock" />}
            <SearchField value={search} onChange={setSearch} />
          </Column>
        }
        renderItem={item => (
          <ItemCard
            title={item.name}
            subtitle={[item.code, `${t('value')} ${format.money(item.value, 'CZK')}`]
              .filter(Boolean)
              .join(' · ')}
            amount={`${format.decimal(item.qty)} ${item.unit}`}
            badge={isLow(item) && <Pill tone="warning" label={t('low')} />}
            onPress={() => go.to('StockItem', { id: item.id })}
          />
        )}
        empty={
          <EmptyState
            icon={Package}
            title={t(search ? 'common:nothingFound' : 'empty')}
            hint={t(search ? 'common:nothingFoundHint' : 'about')}
            action={add && { ...add, label: t('addItem') }}
          />
        }
      />
      {adding && (
        <ItemSheet onClose={() => setAdding(false)} onAdded={id => go.to('StockItem', { id })} />
      )}
    </Screen>
  );
}
