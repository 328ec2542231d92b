import { companyTax, downTo, type TaxParameters } from '@haler/core/taxes';
import { readSales, sumOfSources } from '../books/income';
import { readSpending } from '../books/spending';
import { excludedLines } from './annual';
import { digestOf, plainLine, type FormContext, type FormDraft } from './draft';

/** An estimate for the accountant; the corporate return itself is not made. */
export async function draftCompanyTax(
  context: FormContext,
  law: TaxParameters,
): Promise<FormDraft> {
  const { scope, words, profile, year } = context;
  const sales = await readSales(scope, year);
  const { deductible, excluded, notes } = await readSpending(context, 'date');
  const [revenue, costs] = [sumOfSources(sales), sumOfSources(deductible) + profile.otherExpenses];
  const tax = companyTax(law, revenue - costs);
  return {
    lines: [
      plainLine(words, 'income', revenue, words.say('howRevenue'), sales),
      plainLine(
        words,
        'expenses',
        costs,
        words.say('howCosts', { amount: words.money(profile.otherExpenses) }),
        deductible,
      ),
      ...excludedLines(context, excluded),
      plainLine(words, 'profit', revenue - costs, words.say('howProfit')),
      plainLine(words, 'taxBase', downTo(revenue - costs, 1000), words.say('howCompanyBase')),
      plainLine(words, 'tax', tax, words.say('howPremium', { percent: law.companyTaxPercent })),
      plainLine(words, 'advancesPaid', profile.paidTax, words.say('fromProfile')),
    ],
    figures: { digest: digestOf([revenue, costs]), balance: tax - profile.paidTax },
    notes: [words.note('warning', 'estimateOnly'), ...notes],
    needs: [],
    recipient: null,
    isBalanceDoubtful: true,
  };
}
