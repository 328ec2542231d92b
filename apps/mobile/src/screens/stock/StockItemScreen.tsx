import { stockRoutes } from '@haler/contract/stock';
import { isLow } from '@haler/core/stock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Column,
  ItemCard,
  PagedList,
  Screen,
  Text,
  ValueRow,
} from '../../components/common';
import { ItemSheet } from '../../components/stock/ItemSheet';
import { MoveSheet } from '../../components/stock/MoveSheet';
import {
  go,
  useApiQuery,
  useFormat,
  useMay,
  usePagedQuery,
  useParams,
  usePlanHas,
} from '../../hooks';

export default function StockItemScreen() {
  const { t } = useTranslation(['stock', 'common']);
  const format = useFormat();
  const params = { itemId: useParams<'StockItem'>().id };
  const item = useApiQuery(stockRoutes.get, { params }).data;
  const moves = usePagedQuery(stockRoutes.moves, { params });
  const [sheet, setSheet] = useState<'item' | 'move' | null>(null);
  const hasPlan = usePlanHas('stock');
  const mayWrite = useMay('write') && hasPlan && !!item;
  return (
    <Screen
      title={t('item')}
      scroll={false}
      action={mayWrite && { label: t('common:edit'), onPress: () => setSheet('item') }}
      footer={mayWrite && <Button grow label={t('record')} onPress={() => setSheet('move')} />}
    >
      <PagedList
        query={moves}
        header={
          item && (
            <Column>
              <Card title={item.name}>
                <ValueRow
                  total
                  label={t('inStock')}
                  value={`${format.decimal(item.qty)} ${item.unit}`}
                  color={isLow(item) ? 'bad' : undefined}
                />
                <ValueRow label={t('averageCost')} value={format.money(item.unitCost, 'CZK')} />
                <ValueRow label={t('value')} value={format.money(item.value, 'CZK')} />
              </Card>
              <Text variant="caption" color="muted">
                {t('notCovered')}
              </Text>
            </Column>
          )
        }
        renderItem={({ kind, date, note, qty, value, documentId }) => (
          <ItemCard
            title={t(`kinds.${kind}`)}
            subtitle={[format.shortDay(date), note, format.money(value, 'CZK')]
              .filter(Boolean)
              .join(' · ')}
            amount={`${Number(qty) > 0 ? '+' : ''}${format.decimal(qty)} ${item?.unit ?? ''}`}
            onPress={documentId ? () => go.link(`/documents/${documentId}`) : undefined}
          />
        )}
        empty={
          <Text color="muted" align="center">
            {t('noMoves')}
          </Text>
        }
      />
      {item && sheet === 'item' && <ItemSheet item={item} onClose={() => setSheet(null)} />}
      {item && sheet === 'move' && <MoveSheet item={item} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
