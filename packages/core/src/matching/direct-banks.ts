export const DIRECT_BANKS = ['fio', 'moneta', 'creditas', 'raiffeisenbank', 'revolut'] as const;
export type DirectBank = (typeof DIRECT_BANKS)[number];

export const DIRECT_BANK_NAMES: Record<DirectBank, string> = {
  fio: 'Fio banka',
  moneta: 'MONETA Money Bank',
  creditas: 'Banka CREDITAS',
  raiffeisenbank: 'Raiffeisenbank',
  revolut: 'Revolut Business',
};

const BY_CODE: Record<string, DirectBank> = {
  2010: 'fio',
  '0600': 'moneta',
  2250: 'creditas',
  5500: 'raiffeisenbank',
};

/** Revolut issues IBANs in many countries, so any foreign account may be one of its. */
export function directBankOf(iban: string): DirectBank | null {
  if (iban.startsWith('CZ')) return BY_CODE[iban.slice(4, 8)] ?? null;
  return /^SK\d\d8330/.test(iban) ? 'fio' : 'revolut';
}
