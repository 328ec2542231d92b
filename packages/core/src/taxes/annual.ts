import { percentOf, roundToWhole, type Minor } from '../money';
import { flatTax } from './flat-tax';
import { incomeTax, lumpSumExpenses, taxAdvances } from './income-tax';
import { healthAdvance, healthInsurance, socialAdvance, socialInsurance } from './insurance';
import { taxParameters, type TaxParameters } from './parameters';
import {
  activeMonths,
  incomeMix,
  isMainActivity,
  socialActivityOf,
  type TaxProfile,
} from './profile';
import { crowns, downTo, upToCrown } from './rounding';

interface YearBooks {
  /** Money received, without VAT. */
  income: Minor;
  /** Deductible money spent. */
  spent: Minor;
  occasional: Minor;
  vatPayer: boolean;
}

/** §15. Gifts count from 1,000 crowns or 2% of the base. */
function deductionsOf({ deductionCaps: caps }: TaxParameters, profile: TaxProfile, base: Minor) {
  const giftsCount = profile.gifts >= crowns(1000) || profile.gifts > percentOf(base, 2);
  const gifts = giftsCount
    ? downTo(Math.min(profile.gifts, percentOf(base, caps.giftPercent)), 1)
    : 0;
  const pension = roundToWhole(Math.min(profile.pensionSavings, caps.pension));
  const mortgage = roundToWhole(Math.min(profile.mortgageInterest, caps.mortgage));
  return { gifts, pension, mortgage, total: gifts + pension + mortgage };
}

/** §38a(5): halved when employment makes up 15% of the base, and dropped from 50%. */
function advanceOn(tax: Minor, employment: Minor, base: Minor) {
  const { months, amount } = taxAdvances(employment * 2 >= base ? 0 : tax);
  return {
    months,
    amount: employment * 100 >= base * 15 ? upToCrown(amount, 1, 200) * 100 : amount,
  };
}

/** A sole trader's return and both reports, in the whole crowns that the forms take. */
export function annualFigures(law: TaxParameters, profile: TaxProfile, books: YearBooks) {
  const income = roundToWhole(books.income);
  const expenses = roundToWhole(
    profile.realExpenses
      ? books.spent + profile.otherExpenses
      : lumpSumExpenses(income, profile.expensePercent),
  );
  const profit = income - expenses;
  const occasional = books.occasional > law.occasionalLimit ? roundToWhole(books.occasional) : 0;
  const employment = roundToWhole(profile.employmentIncome);
  // A loss does not lower income from employment (§5(3)).
  const base = employment + Math.max(0, profit + occasional);
  const deductions = deductionsOf(law, profile, base);
  const credits = {
    spouse: (law.credits.spouse / 12) * (profile.spouse?.months ?? 0),
    disability: profile.disability === 'none' ? 0 : law.credits[profile.disability],
    ztpCard: profile.ztpCard ? law.credits.ztpCard : 0,
  };
  const tax = incomeTax(law, {
    base: base - deductions.total,
    earned: income + employment,
    otherCredits: credits.spouse + credits.disability + credits.ztpCard,
    children: profile.children,
  });
  const paid = {
    withheld: roundToWhole(profile.employmentTax),
    advances: roundToWhole(profile.paidTax),
    flat: roundToWhole(profile.paidFlatTax),
    social: roundToWhole(profile.paidSocial),
    health: roundToWhole(profile.paidHealth),
  };

  const months = activeMonths(profile).length;
  const facts = {
    profit,
    months,
    activity: socialActivityOf(profile),
    minimumApplies: isMainActivity(profile),
  };
  const social = socialInsurance(law, facts);
  const health = healthInsurance(law, facts);
  const next = taxParameters(law.year + 1);
  const goesOn = profile.lastMonth === 12;
  const flat = flatTax(law, {
    ...incomeMix(profile, income),
    vatPayer: books.vatPayer,
    employed: profile.activity === 'employed',
  });
  return {
    income,
    expenses,
    profit,
    occasional,
    employment,
    base,
    deductions,
    credits,
    paid,
    months,
    tax,
    taxBalance: tax.tax - tax.bonus - paid.withheld - paid.advances - paid.flat,
    taxAdvance: advanceOn(tax.tax, employment, base),
    social: {
      ...social,
      balance: social.premium - paid.social,
      advance:
        next &&
        (goesOn && social.premium > 0 ? socialAdvance(next, facts) : { base: 0, amount: 0 }),
    },
    health: {
      ...health,
      balance: health.premium - paid.health,
      // Only an employee is spared advances; the state-insured are spared just the minimum.
      advance: next && {
        ...healthAdvance(next, facts),
        ...((!goesOn || profile.activity === 'employed') && { amount: 0 }),
      },
    },
    total: tax.tax - tax.bonus + social.premium + health.premium,
    flatTotal: flat.monthly && flat.monthly * months,
  };
}

export type AnnualFigures = ReturnType<typeof annualFigures>;
