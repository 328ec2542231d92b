import { sumBy, type Minor } from '../money';
import { isResultAccount } from './chart';

/** Balances are debit less credit. */
export interface AccountTotals {
  code: string;
  name: string;
  opening: Minor;
  debit: Minor;
  credit: Minor;
  closing: Minor;
}

function section(rows: readonly AccountTotals[], amountOf: (row: AccountTotals) => Minor) {
  const items = rows
    .map(row => ({ code: row.code, name: row.name, amount: amountOf(row) }))
    .filter(one => one.amount !== 0);
  return { items, total: sumBy(items, one => one.amount) };
}

export function profitAndLoss(rows: readonly AccountTotals[]) {
  const revenue = section(
    rows.filter(row => row.code.startsWith('6')),
    row => row.credit - row.debit,
  );
  const costs = section(
    rows.filter(row => row.code.startsWith('5')),
    row => row.debit - row.credit,
  );
  return { revenue, costs, profit: revenue.total - costs.total };
}

export function balanceSheet(rows: readonly AccountTotals[]) {
  function sideOf({ code }: AccountTotals) {
    if (isResultAccount(code)) return 'result';
    if (/^(4[1239]|7)/.test(code)) return 'equity';
    // Taxes, insurance and the bank are assets or debts as their whole synthetic account stands.
    if (/^(22|336|34|39)/.test(code))
      return sumBy(rows, row => (row.code.startsWith(code.slice(0, 3)) ? row.closing : 0)) >= 0
        ? 'assets'
        : 'liabilities';
    return /^([01]|2[1569]|31|335|35|378|38[1258])/.test(code) ? 'assets' : 'liabilities';
  }
  const side = (name: ReturnType<typeof sideOf>) =>
    section(
      rows.filter(row => sideOf(row) === name),
      row => (name === 'assets' ? row.closing : 0 - row.closing),
    );
  const [equity, liabilities, result] = [side('equity'), side('liabilities'), side('result').total];
  return {
    assets: side('assets'),
    equity,
    liabilities,
    result,
    funding: equity.total + liabilities.total + result,
  };
}
