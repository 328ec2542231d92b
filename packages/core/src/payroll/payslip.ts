import { sum, type Minor } from '../money';
import type { TaxParameters } from '../taxes/parameters';
import { crowns, downTo, percentUp, upToCrown } from '../taxes/rounding';

/** None, degree I or II, degree III. */
export const DISABILITIES = ['none', 'partial', 'full'] as const;

export interface PayFacts {
  gross: Minor;
  /** The taxpayer's declaration is signed; without it there are no credits. */
  declaration: boolean;
  children: number;
  disability?: (typeof DISABILITIES)[number];
  ztpCard?: boolean;
  /** Insured by the state too, or otherwise spared the minimum base (Act 592/1992, §3(8)). */
  noHealthMinimum?: boolean;
  /** The social base of the year's earlier months. */
  earlierBase?: Minor;
}

export const employerSocialOn = (base: Minor) => percentUp(base, 24.8);

/** Less is small-scale employment, with rules of its own (Act 187/2006, §6 and §7). */
export const insuredFrom = (law: TaxParameters): Minor => downTo(law.averageWage / 10, 500);

/** Income Tax Act §38h and §35d. */
function wageTax(
  law: TaxParameters,
  { gross, declaration, children, disability = 'none', ztpCard }: PayFacts,
) {
  const base = upToCrown(gross, 1, 100) * 100;
  const lower = Math.min(base, law.higherTaxFrom / 12);
  const taxBeforeCredits = upToCrown(
    lower * law.taxPercent + (base - lower) * law.higherTaxPercent,
    1,
    100,
  );
  if (!declaration) return { taxBeforeCredits, tax: taxBeforeCredits, bonus: 0 };

  const { credits } = law;
  const credit =
    (credits.taxpayer +
      (disability === 'none' ? 0 : credits[disability]) +
      (ztpCard ? credits.ztpCard : 0)) /
    12;
  const forChildren =
    sum(Array.from({ length: children }, (_, at) => law.children[at] ?? law.children[2])) / 12;
  const left = Math.max(0, taxBeforeCredits - credit) - forChildren;
  const bonus = -left >= crowns(50) && gross >= law.minimumWage / 2 ? -left : 0;
  return { taxBeforeCredits, tax: Math.max(0, left), bonus };
}

/** A full month of ordinary employment. */
export function payslip(law: TaxParameters, facts: PayFacts) {
  const { gross, earlierBase = 0 } = facts;
  const socialBase = Math.min(gross, Math.max(0, law.social.maximumBase - earlierBase));
  const healthBase = facts.noHealthMinimum ? gross : Math.max(gross, law.minimumWage);
  const employeeSocial = percentUp(socialBase, 7.1);
  const employeeHealth = percentUp(gross, 4.5) + percentUp(healthBase - gross, 13.5);
  const taxes = wageTax(law, facts);
  return {
    gross,
    socialBase,
    healthBase,
    employeeSocial,
    employeeHealth,
    ...taxes,
    net: gross - employeeSocial - employeeHealth - taxes.tax + taxes.bonus,
    employerSocial: employerSocialOn(socialBase),
    employerHealth: percentUp(healthBase, 13.5) - employeeHealth,
  };
}
export type PayFigures = ReturnType<typeof payslip>;
