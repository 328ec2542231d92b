// The demo books give only regular filings of common cases; this holds the rarer ones to the schemas.
import assert from 'node:assert/strict';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { FILING_KINDS, taxProfile } from '@haler/contract/taxes';
import {
  annualFigures,
  controlStatement,
  ecList,
  editionOf,
  taxParameters,
  vatReturn,
  type TaxForm,
  type VatEntry,
  type VatEntryKind,
} from '@haler/core/taxes';
import * as forms from '@haler/formats/state-forms';
import { run, shared } from '../shared';

const SCHEMAS = {
  vatReturn: 'epo/xsd/dphdp3',
  controlStatement: 'epo/xsd/dphkh1',
  ecList: 'epo/xsd/dphshv',
  incomeTax: 'epo/xsd/dpfdp7',
  social: 'cssz/osvc25',
  health: 'health/prehled-osvc',
};
const SALES: VatEntryKind[] = [
  'sale',
  'reverseSale',
  'euServiceSale',
  'euGoodsSale',
  'otherSale',
  'export',
  'exemptSale',
];
const PURCHASES: VatEntryKind[] = [
  'purchase',
  'reversePurchase',
  'euServicePurchase',
  'euGoodsPurchase',
  'otherPurchase',
];

const rates = [
  { rate: 21, base: 2_000_050, vat: 420_011 },
  { rate: 12, base: -100_000, vat: -12_000 },
];
const entries = [...SALES, ...PURCHASES].map((kind): VatEntry => ({
  kind,
  id: '',
  number: 'A&1/<2>',
  date: '2025-11-03',
  partner: '',
  gross: 2_308_061,
  partial: true,
  reverseChargeCode: '4',
  source: SALES.includes(kind) ? 'document' : 'expense',
  partnerVatNumber: kind.startsWith('eu') ? 'DE123456788' : 'CZ00000019',
  output: kind === 'purchase' ? [] : rates,
  deductible: SALES.includes(kind) ? [] : rates,
}));

const person = { firstName: 'Jan', lastName: 'Vzorový', birthNumber: '8001010006' };
const common = {
  ...person,
  regime: 'standard',
  birthDate: '1980-01-01',
  activityCode: '621000',
  socialOffice: '122',
  socialSymbol: '12345678',
  healthInsurer: '111',
};
const PROFILES = [
  {
    realExpenses: true,
    otherExpenses: 99_999_950,
    firstMonth: 6,
    activity: 'starter',
    paidHealth: 9_000_000,
    disability: 'partial',
  },
  {
    activity: 'employed',
    returnTerm: 'adviser',
    employmentIncome: 200_000_000,
    employmentTax: 3_000_000,
    gifts: 500_000,
    pensionSavings: 100_000,
    mortgageInterest: 900_000,
    paidFlatTax: 10_000,
    disability: 'full',
    ztpCard: true,
    spouse: person,
    taxBranch: '2003',
    children: [person, { ...person, disabled: true }, { ...person, months: 3 }, person],
  },
].map(fields => taxProfile.parse({ ...common, ...fields }));
const filer = {
  name: 'Jan Vzorový',
  ico: '12345679',
  dic: 'CZ8001010006',
  taxOffice: '451',
  address: { street: 'Dlouhá 730/35a', city: 'Praha', postalCode: '110 00', country: 'CZ' },
};

export default async function check() {
  const law = taxParameters(2025);
  assert(law);
  const folder = mkdtempSync(join(tmpdir(), 'haler-forms-'));
  try {
    for (const [form, schema] of Object.entries(SCHEMAS) as [
      keyof typeof SCHEMAS & TaxForm,
      string,
    ][]) {
      const edition = editionOf(form, law.year);
      assert(edition);
      const files = PROFILES.flatMap((profile, at) =>
        FILING_KINDS.map(kind => {
          const year = { edition, filer, profile, kind, period: '2025', today: '2026-01-20' };
          const quarter = { ...year, period: '2025-Q4' };
          const figures = annualFigures(law, profile, {
            income: 80_000_033,
            spent: 0,
            occasional: 6_000_000,
            vatPayer: true,
          });
          const xml = {
            vatReturn: () =>
              forms.vatReturnXml(
                quarter,
                vatReturn(entries),
                [{ line: 1, base: 900_000_000, vat: 189_000_000 }],
                true,
              ),
            controlStatement: () => forms.controlStatementXml(quarter, controlStatement(entries)),
            ecList: () =>
              forms.ecListXml(
                quarter,
                ecList(entries),
                kind === 'regular' ? [] : ecList([...entries, ...entries]),
              ),
            incomeTax: () =>
              forms.incomeTaxXml(
                year,
                figures,
                { tax: figures.tax.tax, loss: 0 },
                { tax: 100, loss: 100 },
              ),
            social: () => forms.socialReportXml(year, figures),
            health: () => forms.healthReportXml(year, figures),
          }[form]();
          const path = join(folder, `${form}-${kind}-${at}.xml`);
          writeFileSync(path, xml);
          return path;
        }),
      );
      await run(
        'xmllint',
        '--nonet',
        '--noout',
        '--quiet',
        '--schema',
        shared(`reference/state/${schema}.xsd`),
        ...files,
      );
    }
  } finally {
    rmSync(folder, { recursive: true });
  }
}
