import { LEDGER_WORDS, ledgerRoutes, type LedgerWord } from '@haler/contract/ledger';
import { useApiQuery, useLanguage, useMay, usePlanHas } from '..';

export function useLedger() {
  const language = useLanguage();
  const books = useApiQuery(ledgerRoutes.books);
  const hasPlan = usePlanHas('ledger');
  const accounts = books.data?.accounts ?? [];
  return {
    books,
    hasPlan,
    accounts,
    mayWrite: useMay('write') && hasPlan,
    mayManage: useMay('manage') && hasPlan,
    say: (word: LedgerWord) => LEDGER_WORDS[word][language],
    nameOf: (code: string) => `${code} ${accounts.find(one => one.code === code)?.name ?? ''}`,
  };
}
