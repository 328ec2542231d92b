import History from 'lucide-react-native/icons/history';
import { documentRoutes, type LineSuggestion } from '@haler/contract/documents';
import { chargesVat, vatOf, type FrozenDocument } from '@haler/core/documents';
import { useApiQuery, useDebounced, useFormat } from '../../../hooks';
import { Column, ListRow } from '../../common';

const SHOWN = 3;

/** An earlier price in this document's terms; none if it was in another currency. */
function priceFor(earlier: LineSuggestion, { currency, priceMode, treatment }: FrozenDocument) {
  if (earlier.currency !== currency) return null;
  if (earlier.priceMode === priceMode || !chargesVat(treatment)) return earlier.unitPrice;
  const vat = vatOf(earlier.unitPrice, earlier.vatRate, earlier.priceMode);
  return earlier.unitPrice + (priceMode === 'gross' ? vat : -vat);
}

interface Props {
  typed: string;
  customerId: string | null;
  frozen: FrozenDocument;
  onPick: (line: LineSuggestion, unitPrice: number | null) => void;
}

export function LineSuggestions({ typed, customerId, frozen, onPick }: Props) {
  const format = useFormat();
  const query = { q: useDebounced(typed.slice(0, 100)), customerId: customerId ?? undefined };
  const found = useApiQuery(
    documentRoutes.suggestLines,
    { query },
    { keepPrevious: true, offline: query.q === '' },
  );
  const items = found.data?.items.slice(0, SHOWN) ?? [];
  if (items.length === 0) return null;
  return (
    <Column gap="none">
      {items.map((one, at) => {
        const price = priceFor(one, frozen);
        return (
          <ListRow
            key={at}
            icon={History}
            tone="neutral"
            title={one.text.slice(0, 80)}
            subtitle={price === null ? null : format.money(price, frozen.currency)}
            right={null}
            onPress={() => onPick(one, price)}
          />
        );
      })}
    </Column>
  );
}
