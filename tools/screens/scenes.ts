import { bankRoutes } from '@haler/contract/bank';
import { dataBoxRoutes } from '@haler/contract/data-box';
import { payrollRoutes } from '@haler/contract/payroll';
import { todoRoutes } from '@haler/contract/todos';
import { addMonths, monthOf, yearOf } from '@haler/core';
import { found } from '../../apps/server/src/platform';
import type { Books } from './books';

export interface Scene {
  params?: Record<string, string>;
  /** Whose books it shows when full. Petra's, unless named. */
  as?: keyof Books['users'];
  /** What to press once it is open: a text's key, such as `stock:add`, or the user's own words. */
  press?: (string | RegExp)[];
}

/**
 * How to open the screens that need more than their path. `Screen.variant` is one more view of a
 * screen, such as a sheet over it, and is taken full only.
 */
export async function scenesOf(books: Books): Promise<Record<string, Scene>> {
  const { payer, trader } = books.users;
  const of = (record: { id: string } | undefined) => ({ params: { id: found(record).id } });
  const transactions = (await payer.call(bankRoutes.transactions)).items;
  const unmatched = of(transactions.find(one => one.unmatched > 0));
  const letter = of((await payer.call(dataBoxRoutes.list)).items[0]);
  const payroll = await payer.call(payrollRoutes.overview);
  const todos = (await payer.call(todoRoutes.list)).items;
  const change = todos.find(({ link }) => link?.startsWith('/register/changes/'))?.link;
  const vat = { form: 'vatReturn', period: monthOf(addMonths(books.today, -1)) };
  const lastYear = String(yearOf(books.today) - 1);

  return {
    Clients: { as: 'accountant' },
    'Clients.documents': { as: 'accountant', press: ['accountant:views.documents'] },
    'Clients.letters': { as: 'accountant', press: ['accountant:views.letters'] },
    BankTransaction: unmatched,
    'BankTransaction.match': { ...unmatched, press: [/^Českomoravská/] },
    'BankTransaction.matched': of(transactions.find(({ matches }) => matches.length > 0)),
    BankAccount: of((await payer.call(bankRoutes.accounts)).items[0]),
    'BankAccount.connect': {
      as: 'trader',
      ...of((await trader.call(bankRoutes.accounts)).items[0]),
    },
    'LinkedChats.code': { press: ['channels:matrix.getCode'] },
    Customer: of(books.customer),
    EditCustomer: of(books.customer),
    Letter: letter,
    'Letter.deadline': { ...letter, press: ['dataBox:deadline.correct'] },
    LetterReply: letter,
    'LetterReply.draft': of(books.answered),
    SendDocument: of(books.invoice),
    Document: of(books.invoice),
    'Document.draft': of(books.draft),
    'Document.actions': { ...of(books.invoice), press: ['common:more'] },
    'Document.payment': { ...of(books.invoice), press: ['documents:actions.pay'] },
    'Document.correct': {
      ...of(books.invoice),
      press: ['common:more', 'documents:actions.correct'],
    },
    'Document.treatment': { ...of(books.draft), press: ['documents:vat.treatments.domestic.name'] },
    'Document.term': { ...of(books.draft), press: ['common:explain'] },
    'Documents.period': { press: ['common:period.all'] },
    'Documents.remindAll': { press: ['delivery:overdue.remindAll'] },
    'NewDocument.customer': { press: ['customers:picker.choose'] },
    'Settings.name': { press: [/Petra Malá/] },
    'Document.line': { ...of(books.draft), press: ['documents:lines.add'] },
    'Document.details': { ...of(books.draft), press: ['documents:draft.more'] },
    'Document.customer': { ...of(books.draft), press: [/Českomoravská/, 'register:search.byHand'] },
    'NewCustomer.byHand': { press: ['register:search.byHand'] },
    'NewExpense.byHand': { press: ['expenses:byHand'] },
    'CompanyAccounts.add': { press: ['common:add'] },
    'CompanyTaxes.flat': { as: 'trader' },
    'CompanyTaxes.change': { press: ['companies:vat.change'] },
    'MailSettings.text': { press: ['delivery:settings.kinds.reminder'] },
    'OccasionalIncome.add': { as: 'trader', press: ['overview:occasional.add'] },
    'Series.edit': { press: ['documents:add.invoice'] },
    'Documents.drawer': { press: ['common:openMenu'] },
    'Documents.add': { press: ['common:add'] },
    'Setup.byHand': { press: ['register:search.byHand'] },
    DocumentPdf: of(books.invoice),
    Expense: of(books.expense),
    CorrectExpense: of(books.expense),
    ExpenseOriginal: { params: { fileId: books.file.id } },
    Import: of(books.preview),
    'Import.done': of(books.imported),
    ImportColumns: { params: { id: books.preview.id, sheet: found(books.preview.sheets[0]).key } },
    LedgerStatement: { params: { report: 'trialBalance' } },
    'LedgerStatement.profit': { params: { report: 'profitAndLoss' } },
    'LedgerStatement.balance': { params: { report: 'balanceSheet' } },
    'Ledger.close': { press: ['ledger:close'] },
    'LedgerChart.add': { press: ['common:add'] },
    'LedgerEntry.opening': { params: { opening: 'yes' } },
    'LedgerJournal.account': { params: { account: '311' } },
    'People.invite': { press: ['members:invite.action'] },
    'People.menu': { press: [/: bohuslava/] },
    'Payroll.run': { press: ['payroll:run'] },
    'PayrollRun.paid': { ...of(payroll.runs[0]), press: ['payroll:markPaid'] },
    'Stock.add': { press: ['common:add'] },
    'StockItem.move': { ...of(books.item), press: ['stock:record'] },
    Invitations: { as: 'invited' },
    LeaveCompany: { as: 'accountant' },
    OccasionalIncome: { as: 'trader' },
    'Overview.trader': { as: 'trader' },
    PayrollRun: of(payroll.runs[0]),
    Employee: of(payroll.employees[0]),
    'Plan.basic': { as: 'basic' },
    NewRule: { params: { from: books.invoice.id } },
    Rule: of(books.rule),
    RegisterChange: { params: { id: found(change?.split('/').at(-1)) } },
    StockItem: of(books.item),
    'Taxes.flat': { as: 'trader' },
    'Taxes.standard': { as: 'identified' },
    TaxProfile: { as: 'identified' },
    TaxForm: { params: vat },
    'TaxForm.income': { as: 'identified', params: { form: 'incomeTax', period: lastYear } },
    'TaxForm.control': { params: { ...vat, form: 'controlStatement' } },
    'TaxForm.health': { as: 'identified', params: { form: 'health', period: lastYear } },
    'Taxes.date': { as: 'trader', press: [/(Flat-rate|Паушальн).*CZK/] },
    TaxSources: { params: { ...vat, line: '1' } },
  };
}
