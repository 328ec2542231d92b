import { stockRoutes, type StockItem } from '@haler/contract/stock';
import { useTranslation } from 'react-i18next';
import { call, useCompany, useFormat, usePlanHas } from '../../hooks';
import { useQuery } from '@tanstack/react-query';
import { Select } from '../common';

async function allItems() {
  const items: StockItem[] = [];
  let cursor: string | undefined;
  do {
    const page = await call(stockRoutes.list, { query: { limit: 100, cursor } });
    items.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return items;
}

interface Props {
  value: string | null;
  /** On a credit note, the item comes back. */
  returning: boolean;
  onChange: (item: StockItem | undefined) => void;
}

/** Shows nothing in a company that keeps no stock. */
export function StockItemPicker({ value, returning, onChange }: Props) {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const enabled = usePlanHas('stock') || value !== null;
  const { data: items } = useQuery({
    queryKey: ['stock-items', useCompany().id],
    queryFn: allItems,
    enabled,
  });
  if (!items?.length) return null;
  const options = items.map(({ id, name, code, qty, unit }) => ({
    value: id,
    label: name,
    hint: [code, `${format.decimal(qty)} ${unit}`].filter(Boolean).join(' · '),
  }));
  return (
    <Select
      label={t(returning ? 'returnTo' : 'takeFrom')}
      options={[{ value: '', label: t('noItem') }, ...options]}
      value={value ?? ''}
      onChange={id => onChange(items.find(item => item.id === id))}
    />
  );
}
