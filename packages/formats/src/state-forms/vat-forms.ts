import { minorToDecimal, type Minor } from '@haler/core';
import {
  BASIC_RATE,
  REDUCED_RATE,
  czechVatNumber,
  ecListChanges,
  periodParts,
  returnDifference,
  sumOfEntries,
  type ControlStatement,
  type EcRow,
  type VatEntry,
  type VatLine,
  type VatReturn,
} from '@haler/core/taxes';
import type { XmlAttributes } from '../xml';
import {
  epoDay,
  epoDocument,
  epoFiler,
  reasonRow,
  row,
  whole,
  type Submission,
} from './submission';

/** The names still carry old rates: 23 is the basic one and 5 the reduced. */
const LINES: Record<number, [element: string, base: string, vat?: string]> = {
  1: ['Veta1', 'obrat23', 'dan23'],
  2: ['Veta1', 'obrat5', 'dan5'],
  3: ['Veta1', 'p_zb23', 'dan_pzb23'],
  4: ['Veta1', 'p_zb5', 'dan_pzb5'],
  5: ['Veta1', 'p_sl23_e', 'dan_psl23_e'],
  6: ['Veta1', 'p_sl5_e', 'dan_psl5_e'],
  10: ['Veta1', 'rez_pren23', 'dan_rpren23'],
  11: ['Veta1', 'rez_pren5', 'dan_rpren5'],
  12: ['Veta1', 'p_sl23_z', 'dan_psl23_z'],
  13: ['Veta1', 'p_sl5_z', 'dan_psl5_z'],
  20: ['Veta2', 'dod_zb'],
  21: ['Veta2', 'pln_sluzby'],
  22: ['Veta2', 'pln_vyvoz'],
  25: ['Veta2', 'pln_rez_pren'],
  26: ['Veta2', 'pln_ost'],
  40: ['Veta4', 'pln23', 'odp_tuz23_nar'],
  41: ['Veta4', 'pln5', 'odp_tuz5_nar'],
  43: ['Veta4', 'nar_zdp23', 'od_zdp23'],
  44: ['Veta4', 'nar_zdp5', 'od_zdp5'],
  50: ['Veta5', 'plnosv_kf'],
};

function head(submission: Submission, attributes: XmlAttributes) {
  const { period, today, filer, profile } = submission;
  const { year, month, quarter } = periodParts(period);
  return [
    row('VetaD', {
      k_uladis: 'DPH',
      rok: year,
      mesic: month,
      ctvrt: quarter,
      d_poddp: epoDay(today),
      ...attributes,
    }),
    row('VetaP', {
      c_ufo: filer.taxOffice,
      typ_ds: profile.regime === 'company' ? 'P' : 'F',
      ...epoFiler(submission),
    }),
  ];
}

const foundOn = ({ kind, today }: Submission) => (kind === 'supplementary' ? epoDay(today) : null);

export function vatReturnXml(
  submission: Submission,
  now: VatReturn,
  filed: readonly VatLine[],
  payer: boolean,
): string {
  const isDifference = submission.kind === 'supplementary';
  const { lines, output, input, balance } = isDifference ? returnDifference(now.lines, filed) : now;
  const attributesOf = (wanted: string): XmlAttributes =>
    Object.fromEntries(
      lines.flatMap(({ line, base, vat }) => {
        const [element, baseName, vatName] = LINES[line] ?? [];
        return element === wanted
          ? [[baseName, whole(base)], ...(vatName ? [[vatName, whole(vat)]] : [])]
          : [];
      }),
    );
  const result = isDifference
    ? { dano: whole(balance) }
    : balance < 0
      ? { dano_no: whole(-balance) }
      : { dano_da: whole(balance) };
  return epoDocument(submission, [
    head(submission, {
      dokument: 'DP3',
      dapdph_forma: { regular: 'B', corrective: 'O', supplementary: 'D' }[submission.kind],
      d_zjist: foundOn(submission),
      typ_platce: payer ? 'P' : 'I',
      trans: lines.length > 0 ? 'A' : 'N',
      c_okec: submission.profile.activityCode || null,
    }),
    row('Veta1', attributesOf('Veta1')),
    row('Veta2', attributesOf('Veta2')),
    row('Veta4', { ...attributesOf('Veta4'), odp_sum_nar: input === 0 ? null : whole(input) }),
    row('Veta5', attributesOf('Veta5')),
    lines.length > 0 &&
      row('Veta6', { dan_zocelk: whole(output), odp_zocelk: whole(input), ...result }),
    reasonRow(submission),
  ]);
}

const exact = (amount: Minor) => (amount === 0 ? null : minorToDecimal(amount));

function rateColumns(entries: readonly VatEntry[]): XmlAttributes {
  const [basic, reduced] = [sumOfEntries(entries, BASIC_RATE), sumOfEntries(entries, REDUCED_RATE)];
  return {
    zakl_dane1: exact(basic.base),
    dan1: exact(basic.vat),
    zakl_dane2: exact(reduced.base),
    dan2: exact(reduced.vat),
  };
}

const foreignNumber = (vatNumber: string) => ({
  country: vatNumber.slice(0, 2),
  number: vatNumber.slice(2),
});

function foreignPurchase(entry: VatEntry) {
  const supplier =
    entry.kind !== 'otherPurchase' && entry.partnerVatNumber
      ? foreignNumber(entry.partnerVatNumber)
      : null;
  return row('VetaA2', {
    k_stat: supplier?.country,
    vatid_dod: supplier?.number,
    c_evid_dd: entry.number,
    dppd: epoDay(entry.date),
    ...rateColumns([entry]),
  });
}

/** A correction states everything again. */
export function controlStatementXml(
  submission: Submission,
  { A1, A2, A4, A5, B1, B2, B3 }: ControlStatement,
): string {
  const base = (entries: readonly VatEntry[], rate?: number) =>
    exact(sumOfEntries(entries, rate).base);
  const [sales, purchases] = [
    [...A4, ...A5],
    [...B2, ...B3],
  ];
  const reverseCharge = (one: VatEntry) => ({
    c_evid_dd: one.number,
    duzp: epoDay(one.date),
    kod_pred_pl: one.reverseChargeCode,
  });
  const listed = (one: VatEntry) => ({
    c_evid_dd: one.number,
    dppd: epoDay(one.date),
    ...rateColumns([one]),
    zdph_44: 'N',
  });
  return epoDocument(submission, [
    head(submission, {
      dokument: 'KH1',
      khdph_forma: { regular: 'B', corrective: 'O', supplementary: 'N' }[submission.kind],
      d_zjist: foundOn(submission),
    }),
    A1.map(one =>
      row('VetaA1', {
        dic_odb: czechVatNumber(one),
        ...reverseCharge(one),
        zakl_dane1: minorToDecimal(sumOfEntries([one]).base),
      }),
    ),
    A2.map(foreignPurchase),
    A4.map(one =>
      row('VetaA4', { dic_odb: czechVatNumber(one), ...listed(one), kod_rezim_pl: '0' }),
    ),
    row('VetaA5', rateColumns(A5)),
    B1.map(one =>
      row('VetaB1', { dic_dod: czechVatNumber(one), ...reverseCharge(one), ...rateColumns([one]) }),
    ),
    B2.map(one =>
      row('VetaB2', {
        dic_dod: czechVatNumber(one),
        ...listed(one),
        pomer: one.partial ? 'A' : 'N',
      }),
    ),
    row('VetaB3', rateColumns(B3)),
    row('VetaC', {
      obrat23: base(sales, BASIC_RATE),
      obrat5: base(sales, REDUCED_RATE),
      pln23: base(purchases, BASIC_RATE),
      pln5: base(purchases, REDUCED_RATE),
      pln_rez_pren: base(A1),
      rez_pren23: base(B1, BASIC_RATE),
      rez_pren5: base(B1, REDUCED_RATE),
      celk_zd_a2: base(A2),
    }),
  ]);
}

export function ecListXml(
  submission: Submission,
  now: readonly EcRow[],
  filed: readonly EcRow[],
): string {
  const { cancelled, added } = ecListChanges(now, filed);
  const write =
    (cancels: boolean) =>
    ({ vatNumber, code, count, value }: EcRow) => {
      const { country, number } = foreignNumber(vatNumber);
      return row('VetaR', {
        k_storno: cancels ? 'A' : null,
        k_stat: country,
        c_vat: number,
        k_pln_eu: code,
        pln_pocet: count,
        pln_hodnota: whole(value),
      });
    };
  return epoDocument(submission, [
    head(submission, { dokument: 'SHV', shvies_forma: submission.kind === 'regular' ? 'R' : 'N' }),
    cancelled.map(write(true)),
    added.map(write(false)),
  ]);
}
