import { bankRoutes, type BankTransaction, type MatchSuggestion } from '@haler/contract/bank';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { rules, useApiAction, useApiQuery, useAppForm, useDebounced, useFormat } from '../../hooks';
import {
  Button,
  ItemCard,
  MoneyField,
  Pill,
  QueryView,
  SearchField,
  Section,
  Sheet,
  Text,
  ValueRow,
} from '../common';

const schema = object({ settles: rules.money().min(1, 'too_small') });

interface SheetProps {
  transaction: BankTransaction;
  invoice: MatchSuggestion;
  onClose: () => void;
}

function MatchSheet({ transaction, invoice, onClose }: SheetProps) {
  const { t } = useTranslation('bank');
  const { money } = useFormat();
  const form = useAppForm(schema, { settles: invoice.settles });
  const match = useApiAction(bankRoutes.match, { form, success: t('match.done') });
  const submit = form.handleSubmit(({ settles }) =>
    match.mutate(
      {
        params: { transactionId: transaction.id },
        body: { documentId: invoice.documentId, settles },
      },
      { onSuccess: onClose },
    ),
  );
  return (
    <Sheet
      visible
      title={t('match.title', { number: invoice.number })}
      onClose={onClose}
      footer={<Button grow label={t('match.action')} busy={match.isPending} onPress={submit} />}
    >
      <Text variant="heading">{invoice.customerName}</Text>
      <ValueRow label={t('match.owed')} value={money(invoice.owed, invoice.currency)} />
      <ValueRow
        label={t('match.arrived')}
        value={money(transaction.unmatched, transaction.currency)}
      />
      <MoneyField
        control={form.control}
        name="settles"
        label={t('match.settles')}
        currency={invoice.currency}
        hint={invoice.currency === transaction.currency ? undefined : t('match.foreign')}
      />
    </Sheet>
  );
}

/** Unpaid invoices, the likely ones first. */
export function MatchPicker({ transaction }: { transaction: BankTransaction }) {
  const { t } = useTranslation('bank');
  const { money } = useFormat();
  const [search, setSearch] = useState('');
  const [chosen, setChosen] = useState<MatchSuggestion | null>(null);
  const input = {
    params: { transactionId: transaction.id },
    query: { search: useDebounced(search) },
  };
  const query = useApiQuery(bankRoutes.suggestions, input, { keepPrevious: true, offline: false });

  const card = (one: MatchSuggestion) => (
    <ItemCard
      key={one.documentId}
      title={one.customerName || one.number}
      subtitle={one.number}
      amount={money(one.owed, one.currency)}
      badge={one.reasons[0] && <Pill tone="brand" label={t(`reason.${one.reasons[0]}`)} />}
      onPress={() => setChosen(one)}
    />
  );
  return (
    <Section
      title={t('match.choose', { amount: money(transaction.unmatched, transaction.currency) })}
    >
      <SearchField value={search} onChange={setSearch} />
      <QueryView query={query}>
        {({ items }) =>
          items.length > 0 ? items.map(card) : <Text color="muted">{t('match.none')}</Text>
        }
      </QueryView>
      {chosen && (
        <MatchSheet transaction={transaction} invoice={chosen} onClose={() => setChosen(null)} />
      )}
    </Section>
  );
}
