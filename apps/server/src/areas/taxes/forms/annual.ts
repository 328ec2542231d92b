import type { FigureSource } from '@haler/contract/taxes';
import { yearPeriod } from '@haler/core';
import {
  SOCIAL_SECURITY,
  annualFigures,
  healthInsurer,
  isMainActivity,
  statusesIn,
  type AnnualFigures,
  type TaxParameters,
} from '@haler/core/taxes';
import { occasionalIncomeOf } from '../../overview';
import { readReceipts, sumOfSources } from '../books/income';
import { readSpending } from '../books/spending';
import {
  digestOf,
  plainLine,
  profileLink,
  taxOfficeOf,
  type DraftLine,
  type FormContext,
  type FormDraft,
  type YearBooks,
} from './draft';

interface Year {
  law: TaxParameters;
  figures: AnnualFigures;
  /** Income, expenses and profit, with which all three forms begin. */
  profitLines: DraftLine[];
}

const NAME = ['firstName', 'lastName', 'birthNumber'] as const;
const ifAny = (...lines: DraftLine[]) => lines.filter(line => line.amount !== 0);

function incomeTaxPart(
  { words, company, profile, year }: FormContext,
  { law, figures, profitLines }: Year,
): FormDraft {
  const { tax, paid, deductions, employment, occasional, profit } = figures;
  const fromProfile = words.say('fromProfile');
  const family = [...profile.children, ...(profile.spouse ? [profile.spouse] : [])];
  const needsProof =
    employment > 0 ||
    deductions.total > 0 ||
    tax.credits > law.credits.taxpayer ||
    tax.forChildren > 0;
  const filed = { tax: tax.tax - tax.bonus, loss: Math.max(0, -profit - occasional) };
  return {
    lines: [
      ...profitLines,
      ...ifAny(
        plainLine(words, 'employment', employment, fromProfile),
        plainLine(
          words,
          'occasional',
          occasional,
          words.say('howOccasional', { limit: words.money(law.occasionalLimit) }),
        ),
        plainLine(words, 'deductions', deductions.total, words.say('howDeductions')),
      ),
      plainLine(words, 'taxBase', tax.taxBase, words.say('howTaxBase')),
      plainLine(
        words,
        'taxBeforeCredits',
        tax.taxBeforeCredits,
        words.say('howTax', {
          low: law.taxPercent,
          high: law.higherTaxPercent,
          limit: words.money(law.higherTaxFrom),
        }),
      ),
      plainLine(
        words,
        'credits',
        tax.credits,
        words.say('howCredits', { amount: words.money(law.credits.taxpayer) }),
      ),
      ...ifAny(plainLine(words, 'forChildren', tax.forChildren, fromProfile)),
      plainLine(words, 'tax', tax.tax, words.say('howFinalTax')),
      ...ifAny(plainLine(words, 'bonus', tax.bonus, words.say('howBonus'))),
      plainLine(words, 'advancesPaid', paid.withheld + paid.advances + paid.flat, fromProfile),
      ...ifAny(
        plainLine(
          words,
          'nextTaxAdvance',
          figures.taxAdvance.amount,
          words.say('howTaxAdvance', { count: figures.taxAdvance.months.length }),
        ),
      ),
      plainLine(words, 'yearTotal', figures.total, words.say('howYearTotal')),
      ...ifAny(plainLine(words, 'flatTotal', figures.flatTotal ?? 0, words.say('howFlatTotal'))),
    ],
    figures: {
      digest: digestOf([figures.income, figures.expenses, figures.base, tax]),
      balance: figures.taxBalance,
      incomeTax: filed,
    },
    notes: [
      words.note('info', 'otherIncome'),
      ...(needsProof ? [words.note('warning', 'needsProof')] : []),
    ],
    obstacles: family.some(one => NAME.some(field => !one[field]))
      ? [words.note('blocking', 'lacksFamily', {}, profileLink(year))]
      : [],
    needs: [...NAME, 'activityCode'],
    recipient: taxOfficeOf(company),
    toXml: (writers, submission, earlier) =>
      writers.incomeTaxXml(submission, figures, filed, earlier?.incomeTax ?? null),
  };
}

function insurancePart(
  { words, year, profile }: FormContext,
  { law, figures, profitLines }: Year,
  kind: 'social' | 'health',
) {
  const { base, minimum, premium, balance, advance } = figures[kind];
  const paid = figures.paid[kind];
  const isBalanceDoubtful = paid === 0 && isMainActivity(profile);
  const notInsured = kind === 'social' && base === 0;
  return {
    lines: [
      ...profitLines,
      plainLine(
        words,
        'insuranceBase',
        base,
        notInsured
          ? words.say('howNotInsured')
          : words.say('howBase', {
              percent: law[kind].sharePercent,
              minimum: words.money(minimum),
            }),
      ),
      plainLine(
        words,
        'premium',
        premium,
        words.say('howPremium', { percent: words.decimal(law[kind].percent) }),
      ),
      plainLine(words, 'advancesPaid', paid, words.say('fromProfile')),
      ...(advance
        ? [plainLine(words, 'nextAdvance', advance.amount, words.say('howAdvance'))]
        : []),
    ],
    figures: { digest: digestOf([figures.profit, base, premium]), balance },
    notes: [
      ...(isBalanceDoubtful ? [words.note('warning', 'noAdvances', {}, profileLink(year))] : []),
      ...(advance ? [] : [words.note('info', 'noYearData', { year: year + 1 })]),
      ...(balance === 0
        ? []
        : [words.note('info', balance > 0 ? 'payInEightDays' : 'overpaymentStays')]),
    ],
    isBalanceDoubtful,
  };
}

const socialPart = (context: FormContext, year: Year): FormDraft => ({
  ...insurancePart(context, year, 'social'),
  needs: [...NAME, 'birthDate', 'socialOffice', 'socialSymbol'],
  recipient: SOCIAL_SECURITY,
  toXml: (writers, submission) => writers.socialReportXml(submission, year.figures),
});

function healthPart(context: FormContext, year: Year): FormDraft {
  const { words, profile } = context;
  const part = insurancePart(context, year, 'health');
  return {
    ...part,
    notes: [...part.notes, words.note('info', 'healthFormats')],
    obstacles: isMainActivity(profile) ? [] : [words.note('blocking', 'healthSecondary')],
    needs: [...NAME, 'healthInsurer'],
    recipient: healthInsurer(profile.healthInsurer) ?? null,
    toXml: (writers, submission) => writers.healthReportXml(submission, year.figures),
  };
}

const PARTS = { incomeTax: incomeTaxPart, social: socialPart, health: healthPart };

export const excludedLines = ({ words }: FormContext, excluded: FigureSource[]) =>
  ifAny(plainLine(words, 'excluded', sumOfSources(excluded), words.say('howExcluded'), excluded));

async function readYear(context: FormContext): Promise<YearBooks> {
  const receipts = await readReceipts(context.scope, context.year);
  const spending = context.profile.realExpenses
    ? await readSpending(context, 'paidDate')
    : { deductible: [], excluded: [], notes: [] };
  return { ...receipts, ...spending };
}

export async function draftAnnualForm(
  context: FormContext,
  form: keyof typeof PARTS,
  law: TaxParameters,
): Promise<FormDraft> {
  const { scope, words, company, profile, year } = context;
  const books = context.yearsRead?.get(year) ?? (await readYear(context));
  context.yearsRead?.set(year, books);
  const { sources, unconverted, deductible, excluded, notes } = books;
  const vatPayer = statusesIn(company.vatHistory, yearPeriod(year)).has('payer');
  const figures = annualFigures(law, profile, {
    income: sumOfSources(sources),
    spent: sumOfSources(deductible),
    occasional: await occasionalIncomeOf(scope, year),
    vatPayer,
  });
  const howExpenses = profile.realExpenses
    ? words.say('howRealExpenses', { amount: words.money(profile.otherExpenses) })
    : words.say('howLumpSum', { percent: profile.expensePercent });
  const profitLines = [
    plainLine(words, 'income', figures.income, words.say('howIncome'), sources),
    plainLine(words, 'expenses', figures.expenses, howExpenses, deductible),
    ...excludedLines(context, excluded),
    plainLine(words, 'profit', figures.profit, words.say('howProfit')),
  ];
  const part = PARTS[form](context, { law, figures, profitLines });
  const missingRates = unconverted
    .slice(0, 1)
    .map(({ title, link }) => words.note('blocking', 'noRate', { name: title }, link));
  return {
    ...part,
    notes: [
      ...(vatPayer && profile.regime === 'flat'
        ? [words.note('blocking', 'flatLost', {}, profileLink(year))]
        : []),
      ...missingRates,
      ...notes,
      ...part.notes,
    ],
  };
}
