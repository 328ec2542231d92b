// Whole domains from which banks send notices. Adding one lets its mail pay invoices.
const BANK_DOMAINS = new Set([
  'airbank.cz',
  'creditas.cz',
  'csas.cz',
  'csob.cz',
  'fio.cz',
  'kb.cz',
  'mbank.cz',
  'moneta.cz',
  'rb.cz',
  'unicreditgroup.cz',
]);

export const isBankAddress = (address: string) =>
  BANK_DOMAINS.has(address.slice(address.lastIndexOf('@') + 1));
