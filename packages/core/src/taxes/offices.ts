import { czechAccountToIban } from '../bank-account';

/** By the codes of `TAX_OFFICES`: the data box, and the base of its accounts at the national bank. */
const OFFICES: Record<string, { box: string; account: string }> = {
  '451': { box: '7nyn2d9', account: '77628031' },
  '452': { box: '6sxny3p', account: '77628111' },
  '453': { box: 'scdnz6b', account: '77627231' },
  '454': { box: 'gf9n2e3', account: '77627311' },
  '455': { box: 'q9in2ev', account: '77629341' },
  '456': { box: 'qjfn2bj', account: '77621411' },
  '457': { box: 'zcqn2bf', account: '77628461' },
  '458': { box: 'fj8ny4i', account: '77626511' },
  '459': { box: '95zn2bb', account: '77622561' },
  '460': { box: 'tqjn2cy', account: '67626681' },
  '461': { box: 'qdhny4c', account: '77628621' },
  '462': { box: '25nnz67', account: '47623811' },
  '463': { box: '4hun2cu', account: '77621761' },
  '464': { box: 'n69nz5y', account: '47620661' },
  '13': { box: '7cs8cge', account: '77620021' },
};

const ACCOUNT_PREFIXES = { vat: '705', personal: '721', company: '7704', flat: '2866' };
export type TaxKind = keyof typeof ACCOUNT_PREFIXES;

export const taxOfficeBox = (office: string | null) => OFFICES[office ?? '']?.box ?? null;

export function taxOfficeIban(office: string | null, tax: TaxKind): string | null {
  const account = OFFICES[office ?? '']?.account;
  return account ? czechAccountToIban(`${ACCOUNT_PREFIXES[tax]}-${account}/0710`) : null;
}

export const SOCIAL_SECURITY = { name: 'ČSSZ', box: '5ffu6xk' };

export const HEALTH_INSURERS = [
  { code: '111', name: 'VZP', box: 'i48ae3q' },
  { code: '201', name: 'VoZP', box: 'uhff5yj' },
  { code: '205', name: 'ČPZP', box: 'mk5ab8i' },
  { code: '207', name: 'OZP', box: 'q9iadw9' },
  { code: '209', name: 'ZPŠ', box: '5kpadkp' },
  { code: '211', name: 'ZP MV ČR', box: '9swaix3' },
  { code: '213', name: 'RBP', box: 'edyadmh' },
] as const;

export const healthInsurer = (code: string | null) =>
  HEALTH_INSURERS.find(one => one.code === code);
