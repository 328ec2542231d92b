import type { Todo } from '@haler/contract/todos';
import {
  addDays,
  formatDay,
  formatMoney,
  ibanToCzechAccount,
  planHas,
  roleMay,
  type Translated,
} from '@haler/core';
import { and, desc, eq, gte } from 'drizzle-orm';
import { pragueDay, type Scope } from '../../platform';
import { companyAccounts } from '../companies/tables';
import { needsOwner } from './accounts';
import { bankConnections, bankTransactions } from './tables';

const LOOK_DAYS = 45;
const MOST_PAYMENTS = 5;
const SILENT_DAYS = 2;

const TEXTS = {
  reconnect: {
    en: 'Connect your bank again',
    cs: 'Znovu propojte banku',
    uk: 'Підключіть банк знову',
    ru: 'Подключите банк заново',
  },
  silent: {
    en: 'Your bank is not answering',
    cs: 'Banka neodpovídá',
    uk: 'Банк не відповідає',
    ru: 'Банк не отвечает',
  },
  since: {
    en: 'no payments read since',
    cs: 'platby nenačteny od',
    uk: 'платежі не отримано з',
    ru: 'платежи не получены с',
  },
  unverified: {
    en: 'Confirm a payment notice',
    cs: 'Potvrďte avízo o platbě',
    uk: 'Підтвердьте сповіщення про платіж',
    ru: 'Подтвердите уведомление о платеже',
  },
  unmatched: {
    en: 'Match a payment',
    cs: 'Spárujte platbu',
    uk: 'Зіставте платіж',
    ru: 'Сопоставьте платёж',
  },
  returned: {
    en: 'A payment may have been sent back',
    cs: 'Platba možná odešla zpět',
    uk: 'Платіж, можливо, повернуто',
    ru: 'Платёж, возможно, возвращён',
  },
} satisfies Record<string, Translated>;

export function bankTodos(scope: Scope): Promise<Todo[]> {
  const { language, role } = scope.actor;
  const say = (key: keyof typeof TEXTS) => TEXTS[key][language];
  const daysAgo = (count: number) => addDays(scope.today(), -count);
  return scope.transact(async tx => {
    if (!roleMay(role, 'write')) return [];
    const { problem, syncedAt, accountId } = bankConnections;
    const connections = await tx
      .select({ problem, syncedAt, accountId, iban: companyAccounts.iban })
      .from(bankConnections)
      .innerJoin(companyAccounts, eq(companyAccounts.id, accountId))
      .where(eq(bankConnections.companyId, scope.companyId));
    const broken = connections.filter(
      one =>
        planHas(scope.plan, 'directBank') &&
        (needsOwner(one) || (one.problem && pragueDay(one.syncedAt) < daysAgo(SILENT_DAYS))),
    );
    const payments = await tx
      .select()
      .from(bankTransactions)
      .where(
        and(
          eq(bankTransactions.companyId, scope.companyId),
          eq(bankTransactions.needsLook, true),
          gte(bankTransactions.date, daysAgo(LOOK_DAYS)),
        ),
      )
      .orderBy(desc(bankTransactions.date))
      .limit(MOST_PAYMENTS);

    return [
      ...broken.map((one): Todo => ({
        id: `bank-connection:${one.accountId}`,
        icon: 'bank',
        urgency: 'high',
        title: say(needsOwner(one) ? 'reconnect' : 'silent'),
        reason: `${ibanToCzechAccount(one.iban) ?? one.iban}: ${say('since')} ${formatDay(pragueDay(one.syncedAt), language)}`,
        dueDate: null,
        link: `/bank/accounts/${one.accountId}`,
      })),
      ...payments.map((one): Todo => ({
        id: `bank-transaction:${one.id}`,
        icon: 'payment',
        urgency: 'normal',
        title: say(!one.verified ? 'unverified' : one.matched > 0 ? 'returned' : 'unmatched'),
        reason: [
          formatMoney(one.amount, one.currency, language),
          one.counterparty,
          formatDay(one.date, language),
        ]
          .filter(Boolean)
          .join(' · '),
        dueDate: null,
        link: `/bank/transactions/${one.id}`,
      })),
    ];
  });
}
