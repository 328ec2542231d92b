import type { Todo } from '@haler/contract/todos';
import { addDays, fill, formatMoney, type Translated } from '@haler/core';
import { and, desc, eq, ne, sql } from 'drizzle-orm';
import type { Scope, Tx } from '../../platform';
import { ROW_COLUMNS } from './rows';
import { owedTotals } from './sums';
import { documents } from './tables';

const EACH_AT_MOST = 3;
/** §28(8). */
const DAYS_TO_ISSUE = 15;

// prettier-ignore
const TEXTS = {
  overdue: {
    en: ['Overdue invoices: {count}', '{amount} is late. Send a reminder.'],
    cs: ['Faktury po splatnosti: {count}', 'Chybí {amount}. Pošlete upomínku.'],
    uk: ['Прострочені рахунки: {count}', 'Не сплачено {amount}. Надішліть нагадування.'],
    ru: ['Просроченные счета: {count}', 'Не оплачено {amount}. Отправьте напоминание.'],
  },
  paymentTax: {
    en: ['Issue the tax document for a payment', '{name} paid {amount} in advance. It is ready for you to check.'],
    cs: ['Vystavte daňový doklad k platbě', '{name}: přišla záloha {amount}. Doklad je připraven ke kontrole.'],
    uk: ['Виставте податковий документ на платіж', '{name}: надійшов аванс {amount}. Документ готовий до перевірки.'],
    ru: ['Выставьте налоговый документ на платёж', '{name}: поступил аванс {amount}. Документ готов к проверке.'],
  },
  overpaid: {
    en: ['Money to give back on {number}', '{amount} is due to the customer. Record the refund once you have sent it.'],
    cs: ['Přeplatek na dokladu {number}', 'Odběrateli náleží {amount}. Po odeslání vratku zapište.'],
    uk: ['Переплата за документом {number}', 'Клієнту належить {amount}. Запишіть повернення, коли надішлете гроші.'],
    ru: ['Переплата по документу {number}', 'Клиенту причитается {amount}. Запишите возврат, когда отправите деньги.'],
  },
  draft: {
    en: ['Finish a draft', '{name}, {amount}: not issued yet.'],
    cs: ['Dokončete koncept', '{name}, {amount}: zatím nevystaveno.'],
    uk: ['Завершіть чернетку', '{name}, {amount}: ще не виставлено.'],
    ru: ['Завершите черновик', '{name}, {amount}: ещё не выставлено.'],
  },
} satisfies Record<string, Translated<[title: string, reason: string]>>;

function todo(
  scope: Scope,
  kind: keyof typeof TEXTS,
  values: Record<string, string | number>,
  rest: Partial<Todo> & { link: string },
): Todo {
  const [title, reason] = TEXTS[kind][scope.actor.language];
  return {
    id: `${kind}:${rest.link}`,
    icon: 'document',
    urgency: 'normal',
    dueDate: null,
    title: fill(title, values),
    reason: fill(reason, values),
    ...rest,
  };
}

async function aboutSingleDocuments(scope: Scope, tx: Tx): Promise<Todo[]> {
  const ours = eq(documents.companyId, scope.companyId);
  const draft = eq(documents.standing, 'draft');
  const select = () => tx.select(ROW_COLUMNS).from(documents);
  const taxDrafts = await select()
    .where(and(ours, draft, eq(documents.type, 'paymentTax')))
    .orderBy(documents.taxableDate)
    .limit(EACH_AT_MOST);
  const overpaid = await select()
    .where(and(ours, sql`${documents.balance} < 0`))
    .orderBy(desc(documents.seq))
    .limit(EACH_AT_MOST);
  const drafts = await select()
    .where(and(ours, draft, ne(documents.type, 'paymentTax')))
    .orderBy(desc(documents.issueDate), desc(documents.seq))
    .limit(1);
  const about = (
    kind: keyof typeof TEXTS,
    row: (typeof drafts)[number],
    amount: number,
    rest: Partial<Todo>,
  ) => {
    const values = {
      name: row.customerName ?? row.subject,
      number: row.number ?? '',
      amount: formatMoney(amount, row.currency, scope.actor.language, { short: true }),
    };
    return todo(scope, kind, values, { link: `/documents/${row.id}`, ...rest });
  };
  return [
    ...taxDrafts.map(row =>
      about('paymentTax', row, row.totalGross, {
        urgency: 'high',
        dueDate: addDays(row.taxableDate ?? row.issueDate, DAYS_TO_ISSUE),
      }),
    ),
    ...overpaid.map(row => about('overpaid', row, 0 - row.balance, { icon: 'payment' })),
    ...drafts
      .filter(row => row.customerName ?? row.subject)
      .map(row => about('draft', row, row.totalGross, { urgency: 'low' })),
  ];
}

export async function documentTodos(scope: Scope): Promise<Todo[]> {
  const { overdue } = await owedTotals(scope);
  const singles = await scope.transact(tx => aboutSingleDocuments(scope, tx));
  if (overdue.length === 0) return singles;
  const values = {
    count: overdue.reduce((count, one) => count + one.count, 0),
    amount: overdue
      .map(one => formatMoney(one.amount, one.currency, scope.actor.language, { short: true }))
      .join(' + '),
  };
  return [
    todo(scope, 'overdue', values, {
      icon: 'payment',
      urgency: 'high',
      link: '/documents?status=overdue',
    }),
    ...singles,
  ];
}
