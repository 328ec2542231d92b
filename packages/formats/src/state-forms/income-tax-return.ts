import { minorToDecimal, sumBy, yearOf, type Minor } from '@haler/core';
import type { AnnualFigures, TaxProfile } from '@haler/core/taxes';
import {
  epoDay,
  epoDocument,
  epoFiler,
  reasonRow,
  row,
  whole,
  wholeIfAny,
  type Submission,
} from './submission';

/** The form has columns for the first, the second and all further children. */
const childColumn = (at: number) => (at === 0 ? '' : String(Math.min(at + 1, 3)));

function familyAttributes(
  { children, spouse, disability, ztpCard }: TaxProfile,
  { credits }: AnnualFigures,
) {
  const months = (column: string, disabled: boolean) =>
    sumBy(
      children.filter((child, at) => childColumn(at) === column && child.disabled === disabled),
      child => child.months,
    ) || null;
  return {
    ...Object.fromEntries(
      ['', '2', '3'].flatMap(column => [
        [`m_deti${column}`, months(column, false)],
        [`m_detiztpp${column}`, months(column, true)],
      ]),
    ),
    ...(spouse && {
      manz_jmeno: spouse.firstName,
      manz_prijmeni: spouse.lastName,
      manz_r_cislo: spouse.birthNumber,
      m_vyzmanzl: spouse.months,
      kc_op15_1c: whole(credits.spouse),
    }),
    ...(disability === 'partial' && { m_cinvduch: 12, kc_op15_1d: whole(credits.disability) }),
    ...(disability === 'full' && { m_invduch: 12, kc_op15_1e1: whole(credits.disability) }),
    ...(ztpCard && { m_ztpp: 12, kc_op15_1e2: whole(credits.ztpCard) }),
  };
}

/** What a supplementary return compares: the tax less the bonus, and the loss. */
export interface FiledTax {
  tax: Minor;
  loss: Minor;
}

export function incomeTaxXml(
  submission: Submission,
  figures: AnnualFigures,
  now: FiledTax,
  filed: FiledTax | null,
): string {
  const { profile, filer, kind, period, today } = submission;
  const { income, expenses, profit, occasional, employment, base, deductions, credits, tax, paid } =
    figures;
  const year = yearOf(period);
  const lumpSum = { vyd7proc: 'A', pr_sazba: profile.expensePercent };
  return epoDocument(submission, [
    row('VetaD', {
      dokument: 'DP7',
      k_uladis: 'DPF',
      rok: year,
      dap_typ: { regular: 'B', corrective: 'O', supplementary: 'D' }[kind],
      c_ufo_cil: filer.taxOffice,
      pln_moc: profile.returnTerm === 'adviser' ? 'A' : 'N',
      audit: 'N',
      zdobd_od: `01.01.${year}`,
      zdobd_do: `31.12.${year}`,
      da_slezap: minorToDecimal(tax.exactTax),
      da_celod13: whole(tax.taxBeforeCredits),
      kc_dztrata: whole(now.loss),
      kc_op15_1a: whole(tax.credits - credits.spouse - credits.disability - credits.ztpCard),
      ...familyAttributes(profile, figures),
      uhrn_slevy35ba: whole(tax.credits),
      da_slevy35ba: whole(tax.afterCredits),
      kc_dazvyhod: wholeIfAny(tax.forChildren),
      kc_slevy35c: wholeIfAny(tax.afterCredits - tax.tax),
      da_slevy35c: whole(tax.tax),
      kc_dan_celk: whole(tax.tax),
      kc_danbonus: wholeIfAny(tax.bonus),
      kc_dan_po_db: whole(tax.tax),
      kc_db_po_odpd: whole(tax.bonus),
      kc_zalzavc: wholeIfAny(paid.withheld),
      kc_zalpred: whole(paid.advances),
      kc_pausal: wholeIfAny(paid.flat),
      kc_zbyvpred: whole(figures.taxBalance),
      ...(kind === 'supplementary' &&
        filed && {
          d_zjist: epoDay(today),
          kc_pzdp: whole(filed.tax),
          kc_zjidp: whole(now.tax),
          kc_rozdil_dp: whole(now.tax - filed.tax),
          kc_pzzt: whole(filed.loss),
          kc_zjizt: whole(now.loss),
          kc_rozdil_zt: whole(now.loss - filed.loss),
        }),
    }),
    row('VetaP', {
      ...epoFiler(submission),
      rod_c: profile.birthNumber,
      k_stat: filer.address.country,
    }),
    row('VetaO', {
      kc_prij6: wholeIfAny(employment),
      kc_zd6p: wholeIfAny(employment),
      kc_zd6: wholeIfAny(employment),
      kc_zd7: whole(profit),
      kc_zd10: wholeIfAny(occasional),
      kc_uhrn: whole(profit + occasional),
      kc_zakldan23: whole(base),
      kc_zakldan: whole(base),
    }),
    row('VetaS', {
      kc_op15_8: wholeIfAny(deductions.gifts),
      kc_op28_5: wholeIfAny(deductions.mortgage),
      m_uroky: deductions.mortgage > 0 ? 12 : null,
      kc_op15_12: wholeIfAny(deductions.pension),
      kc_odcelk: whole(deductions.total),
      kc_zdsniz: whole(Math.max(0, base - deductions.total)),
      kc_zdzaokr: whole(tax.taxBase),
      da_dan16: minorToDecimal(tax.exactTax),
    }),
    profile.children.map((child, at) =>
      row('VetaA', {
        vyzdite_jmeno: child.firstName,
        vyzdite_prijmeni: child.lastName,
        vyzdite_r_cislo: child.birthNumber,
        [`vyzdite_${child.disabled ? 'ztpp' : 'pocmes'}${childColumn(at)}`]: child.months,
      }),
    ),
    row('VetaB', { priloha1: '1', priloha2: occasional > 0 ? '1' : null }),
    row('VetaT', {
      c_nace: profile.activityCode,
      m_podnik: figures.months,
      ...(profile.realExpenses ? { uc_soust: '1' } : lumpSum),
      kc_prij7: whole(income),
      pr_prij7: whole(income),
      celk_pr_prij7: whole(income),
      kc_vyd7: whole(expenses),
      pr_vyd7: whole(expenses),
      celk_pr_vyd7: whole(expenses),
      kc_hosp_rozd: whole(profit),
      kc_zd7p: whole(profit),
    }),
    occasional > 0 && [
      row('VetaV', {
        kc_prij10: whole(occasional),
        uhrn_prijmy10: whole(occasional),
        uhrn_rozdil10: whole(occasional),
        kc_zd10p: whole(occasional),
      }),
      row('VetaJ', {
        kod_dr_prij10: 'A',
        druh_prij10: 'Příležitostná činnost',
        prijmy10: whole(occasional),
        vydaje10: 0,
        rozdil10: whole(occasional),
      }),
    ],
    reasonRow(submission),
  ]);
}
