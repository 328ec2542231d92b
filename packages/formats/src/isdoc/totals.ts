import { sumBy, type Minor } from '@haler/core';
import {
  czkSums,
  grossOfRates,
  type FrozenDocument,
  type RateTotal,
  type Sums,
} from '@haler/core/documents';
import { tag } from '../xml';
import { amountsOf, calculationMethod } from './amounts';

const atRate = (rates: RateTotal[], rate: number): RateTotal =>
  rates.find(one => one.rate === rate) ?? { rate, base: 0, vat: 0 };

/** The whole supply, what taxed advances have already claimed of it, and the difference. */
function stages(sums: Sums, isTaxed: boolean) {
  const untaxed = [{ rate: 0, base: sums.gross, vat: 0 }];
  const whole = isTaxed ? sums.rates : untaxed;
  const due = isTaxed ? sums.dueRates : untaxed;
  const claimed = due.map(({ rate, base, vat }) => ({
    rate,
    base: atRate(whole, rate).base - base,
    vat: atRate(whole, rate).vat - vat,
  }));
  return { '': whole, AlreadyClaimed: claimed, Difference: due };
}
const STAGES = ['', 'AlreadyClaimed', 'Difference'] as const;

/** The standard deducts as a deposit a tax document's payment, and what a corrected copy took over. */
function receivedPayment(document: FrozenDocument): [own: Minor, czk: Minor] {
  const { type, totals, carriedOver } = document;
  const paid = type === 'paymentTax' ? totals.payable : (carriedOver?.amount ?? 0);
  const isWhole = paid !== 0 && paid === totals.payable;
  return [paid, isWhole ? czkSums(totals).payable : amountsOf(document).inCzk(paid)];
}

export function deposits(document: FrozenDocument) {
  const { inCzk, foreignFirst } = amountsOf(document);
  const nonTaxed = (
    paid: Pick<FrozenDocument, 'number' | 'variableSymbol'>,
    own: Minor,
    czk: Minor,
  ) =>
    tag('NonTaxedDeposit', [
      tag('ID', paid.number),
      tag('VariableSymbol', paid.variableSymbol ?? ''),
      foreignFirst('DepositAmount', own, czk),
    ]);
  const untaxed = document.deductions
    .filter(one => one.rates.length === 0)
    .map(one => nonTaxed(one, one.amount, inCzk(one.amount)));
  if (document.type === 'paymentTax') {
    untaxed.push(nonTaxed(document.original ?? document, ...receivedPayment(document)));
  }
  if (document.carriedOver)
    untaxed.push(nonTaxed(document.carriedOver, ...receivedPayment(document)));
  const taxed = document.deductions.flatMap(one =>
    one.rates.map(({ rate, base, vat }) => {
      const czk = atRate(one.ratesCzk, rate);
      return tag('TaxedDeposit', [
        tag('ID', one.number),
        tag('VariableSymbol', one.variableSymbol ?? ''),
        foreignFirst('TaxableDepositAmount', base, czk.base),
        foreignFirst('TaxInclusiveDepositAmount', base + vat, czk.base + czk.vat),
        tag('ClassifiedTaxCategory', [tag('Percent', rate), calculationMethod(true)]),
      ]);
    }),
  );
  return [
    untaxed.length > 0 && tag('NonTaxedDeposits', untaxed),
    taxed.length > 0 && tag('TaxedDeposits', taxed),
  ];
}

export function totals(document: FrozenDocument) {
  const { isTaxed, foreignFirst, czkFirst } = amountsOf(document);
  const [own, czk] = [document.totals, czkSums(document.totals)];
  const [ownStages, czkStages] = [stages(own, isTaxed), stages(czk, isTaxed)];
  const both = (stage: (typeof STAGES)[number], amount: (rates: RateTotal[]) => Minor) =>
    [amount(ownStages[stage]), amount(czkStages[stage])] as const;

  const subtotals = ownStages.Difference.map(({ rate }) =>
    tag('TaxSubTotal', [
      STAGES.map(stage => [
        foreignFirst(`${stage}TaxableAmount`, ...both(stage, rates => atRate(rates, rate).base)),
        foreignFirst(`${stage}TaxAmount`, ...both(stage, rates => atRate(rates, rate).vat)),
        foreignFirst(
          `${stage}TaxInclusiveAmount`,
          ...both(stage, rates => grossOfRates([atRate(rates, rate)])),
        ),
      ]),
      tag('TaxCategory', [
        tag('Percent', rate),
        tag('VATApplicable', isTaxed),
        isTaxed && document.treatment === 'domesticReverse' && tag('LocalReverseChargeFlag', true),
      ]),
    ]),
  );
  const [ownClaimed, czkClaimed] = both('AlreadyClaimed', grossOfRates);
  const [ownPaid, czkPaid] = receivedPayment(document);
  return [
    tag('TaxTotal', [
      subtotals,
      foreignFirst('TaxAmount', ...both('', rates => sumBy(rates, one => one.vat))),
    ]),
    tag('LegalMonetaryTotal', [
      STAGES.map(stage => [
        czkFirst(
          `${stage}TaxExclusiveAmount`,
          ...both(stage, rates => sumBy(rates, one => one.base)),
        ),
        czkFirst(`${stage}TaxInclusiveAmount`, ...both(stage, grossOfRates)),
      ]),
      czkFirst('PayableRoundingAmount', own.rounding, czk.rounding),
      czkFirst(
        'PaidDepositsAmount',
        own.deducted - ownClaimed + ownPaid,
        czk.deducted - czkClaimed + czkPaid,
      ),
      czkFirst('PayableAmount', own.payable - ownPaid, czk.payable - czkPaid),
    ]),
  ];
}
