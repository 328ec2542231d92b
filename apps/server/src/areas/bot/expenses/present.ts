import { expenseFields } from '@haler/contract/expenses';
import { vatStatusOn } from '@haler/core/companies';
import {
  EXPENSE_CATEGORY_NAMES,
  EXPENSE_WARNING_TEXTS,
  expenseWarnings,
  isReverseCharge,
} from '@haler/core/expenses';
import { validate } from '../../../platform';
import { getCompany } from '../../companies';
import { findDuplicates } from '../../expenses';
import { cardReply, type Chat } from '../chat';
import type { Consent, ExpenseTask } from '../state';

/** An uploaded file is deleted after a day unless something is saved with it. */
const FILE_KEPT_MS = 23 * 3_600_000;

export const hasLostFile = (chat: Chat, { fields, readAt }: ExpenseTask) =>
  Boolean(fields.fileId) &&
  chat.scope.platform.clock.now().getTime() - Date.parse(readAt) > FILE_KEPT_MS;

/** Asks for a total or date that is missing, or else shows what would be saved. */
export async function presentExpense(
  chat: Chat,
  task: ExpenseTask,
  consent: Consent = 'any',
): Promise<void> {
  if (hasLostFile(chat, task)) {
    chat.state.tasks = chat.state.tasks.filter(
      one => one.kind !== 'expense' || !hasLostFile(chat, one),
    );
    chat.state.prompt = null;
    return chat.say('fileExpired');
  }
  const { fields, doubtful } = task;
  const { totalGross, date, currency = 'CZK', vatRows = [], vatTreatment = 'domestic' } = fields;
  if (totalGross == null || date == null) {
    const what = fields.supplierName || fields.description || chat.text('thisExpense');
    const text = chat.text(totalGross == null ? 'askExpenseTotal' : 'askExpenseDate', { what });
    return chat.ask({ text }, { asks: 'confirm', consent: 'none', actions: [] });
  }

  const money = (amount: number) => chat.money(amount, currency);
  const [twin] = await findDuplicates(chat.scope, { ...fields, currency });
  const status = vatStatusOn((await getCompany(chat.scope)).vatHistory, date);
  const checks = expenseWarnings(validate(expenseFields, fields), status);
  const batch = chat.state.tasks.filter(
    one => one.kind === 'expense' && one.batch === task.batch,
  ).length;
  const facts = [
    fields.supplierName,
    doubtful.includes('supplierIco') && fields.supplierIco && `IČO ${fields.supplierIco}`,
    doubtful.includes('supplierDic') && fields.supplierDic && `DIČ ${fields.supplierDic}`,
    fields.number,
    fields.description,
    chat.day(date),
    fields.category && EXPENSE_CATEGORY_NAMES[fields.category][chat.language],
    !fields.paidDate && chat.text('unpaid'),
    isReverseCharge(vatTreatment) && chat.text('reverseCharge'),
  ];
  const card = {
    title: chat.text('expenseTitle'),
    subtitle: facts.filter(Boolean).join(' · '),
    badge: fields.fileId
      ? {
          label: chat.text(doubtful.length > 0 ? 'unsure' : 'sure'),
          tone: doubtful.length > 0 ? ('warning' as const) : ('good' as const),
        }
      : undefined,
    rows: vatRows.map(({ rate, vat }) => ({
      label: chat.text('vatIncluded', { rate }),
      value: money(vat),
    })),
    total: { label: chat.text('total'), value: money(totalGross) },
    warnings: [
      ...(doubtful.length > 0
        ? [
            chat.text('checkFields', {
              fields: doubtful.map(field => chat.text(`field_${field}`)).join(', '),
            }),
          ]
        : []),
      ...(twin
        ? [
            chat.text('duplicate', {
              date: chat.day(twin.date),
              amount: chat.money(twin.totalGross, twin.currency),
            }),
          ]
        : []),
      ...checks.map(code => EXPENSE_WARNING_TEXTS[code][chat.language]),
      ...task.warnings,
    ],
    footer: [
      consent === 'verb' && chat.text('stillOpen'),
      chat.text('askSave'),
      batch > 1 && chat.text('moreWaiting', { count: batch - 1 }),
    ]
      .filter(Boolean)
      .join(' '),
  };
  chat.ask(cardReply(card), { asks: 'confirm', consent, actions: ['save', 'change', 'cancel'] });
}
