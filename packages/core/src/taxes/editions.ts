import type { TaxForm } from './periods';

export interface Edition {
  years: readonly number[];
  /** The form's element for the tax office, or else its namespace. */
  name: string;
  version: string;
}

const VAT_YEARS = [2024, 2025, 2026, 2027];

/** Add a year only once its official schema has been seen and the writer passes it. */
const EDITIONS: Record<TaxForm, Edition[]> = {
  vatReturn: [{ years: VAT_YEARS, name: 'DPHDP3', version: '03.01' }],
  controlStatement: [{ years: VAT_YEARS, name: 'DPHKH1', version: '03.01' }],
  ecList: [{ years: VAT_YEARS, name: 'DPHSHV', version: '02.01' }],
  incomeTax: [{ years: [2024, 2025], name: 'DPFDP7', version: '01.01' }],
  social: [{ years: [2025], name: 'http://schemas.cssz.cz/OSVC2025', version: '1.0' }],
  health: [{ years: [2025], name: 'http://xmlns.vzp.cz/prehledOSVC/v0', version: '04' }],
  companyTax: [],
};

export const editionOf = (form: TaxForm, year: number) =>
  EDITIONS[form].find(edition => edition.years.includes(year)) ?? null;
