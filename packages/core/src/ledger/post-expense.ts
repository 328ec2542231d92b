import type { Day } from '../dates';
import {
  expenseFigures,
  isLongTermAsset,
  type BuyerVatStatus,
  type ExpenseAmounts,
  type ExpenseCategory,
} from '../expenses';
import { sumBy } from '../money';
import {
  exchangeDifference,
  inCrownsOn,
  line,
  moneyAccount,
  posting,
  type Posting,
  type RateOn,
} from './posting';

// prettier-ignore
const COST_ACCOUNTS: Record<ExpenseCategory, string> = {
  goods: '504', equipment: '501', office: '501', software: '518', phone: '518', rent: '518', car: '501',
  travel: '512', meals: '513', marketing: '518', services: '518', fees: '568', other: '548',
};

interface Purchase extends ExpenseAmounts {
  category: ExpenseCategory;
  supplierName: string;
  description: string;
  number: string | null;
  paidDate: Day | null;
  paymentMethod: string | null;
}

export function postExpense(expense: Purchase, status: BuyerVatStatus, rateOn: RateOn): Posting[] {
  const { category, date, paidDate } = expense;
  const { total, cost, selfAssessed, deductible } = expenseFigures(expense, status);
  const text = [expense.number, expense.supplierName || expense.description]
    .filter(Boolean)
    .join(' · ');
  const [input, output] = [sumBy(deductible, row => row.vat), selfAssessed?.vat ?? 0];
  const account = isLongTermAsset(expense, status) ? '022' : COST_ACCOUNTS[category];
  const bought = posting({ key: 'expense', kind: 'expense', date, text }, [
    line(account, '321', cost),
    line('3431', '321', input),
    line('321', '3432', output),
    // The private share.
    line('355', '321', total + output - input - cost),
  ]);
  if (!paidDate) return bought;
  const paid =
    paidDate === date ? total : inCrownsOn(expense.totalGross, expense.currency, paidDate, rateOn);
  return [
    ...bought,
    ...posting({ key: 'paid', kind: 'payment', date: paidDate, text }, [
      line('321', moneyAccount(expense.paymentMethod), paid),
      exchangeDifference('321', total - paid),
    ]),
  ];
}
