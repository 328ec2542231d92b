import { REMINDER_DAYS } from '@haler/contract/delivery';
import { addDays, daysBetween, planHas, type Day } from '@haler/core';
import { and, between, eq, gte, inArray, lt, sql, type SQL } from 'drizzle-orm';
import {
  defineJob,
  forEachCompany,
  inChunks,
  pragueDay,
  pragueInstant,
  requirePermission,
  type Scope,
} from '../../platform';
import { findCustomer } from '../customers';
import { customers } from '../customers/tables';
import { getIssuedDocument, type IssuedDocument } from '../documents';
import { documents } from '../documents/tables';
import { getChoices } from './choices';
import { proposeFor } from './propose';
import { mailsOf, queueMail } from './queue';
import { requireMailServer } from './send';
import { outgoingMails } from './tables';

// A week after the last step the rule lets go, so that an upgrade does not chase old debts unasked.
const LAST_AUTOMATIC_DAY = 21;

/** Jobs queue the reminders beyond these, since thousands would outlast the app's time-out. */
const QUEUED_AT_ONCE = 50;

const isOpen = eq(documents.standing, 'open');

/** Each in a transaction of its own, so that a long list holds up nobody. */
async function forEachOpen(
  scope: Scope,
  condition: SQL | undefined,
  work: (document: IssuedDocument) => Promise<unknown>,
) {
  const rows = await scope.transact(tx =>
    tx
      .select({ id: documents.id })
      .from(documents)
      .where(and(eq(documents.companyId, scope.companyId), isOpen, condition)),
  );
  for (const { id } of rows)
    await scope.transact(async () => work(await getIssuedDocument(scope, id)));
}

/** Queues a reminder unless one has been since that day. */
async function remindOnce(scope: Scope, document: IssuedDocument, since: Day) {
  const reminders = (await mailsOf(scope, document.id)).filter(mail => mail.kind === 'reminder');
  if (reminders.some(mail => pragueDay(mail.createdAt) >= since)) return;
  const mail = await proposeFor(scope, document, 'reminder');
  if (mail.to.length === 0) return;
  await queueMail(scope, {
    ...mail,
    documentId: document.id,
    kind: 'reminder',
    occasion: `reminder ${since}`,
  });
}

const remindThese = (scope: Scope, ids: string[], day: Day) =>
  forEachOpen(scope, inArray(documents.id, ids), document => remindOnce(scope, document, day));

export const remindTheRest = defineJob<{ companyId: string; ids: string[]; day: Day }>({
  name: 'remind-the-rest',
  slow: true,
  run: (platform, { companyId, ids, day }) =>
    forEachCompany(platform, [companyId], scope => remindThese(scope, ids, day)),
});

export async function remindAll(scope: Scope) {
  requirePermission(scope, 'write');
  requireMailServer(scope);
  const { companyId, platform } = scope;
  const day = scope.today();
  const isReminded = sql<boolean>`exists (
    select from ${outgoingMails} where ${and(
      eq(outgoingMails.documentId, documents.id),
      eq(outgoingMails.kind, 'reminder'),
      gte(outgoingMails.createdAt, pragueInstant(day)),
    )})`;
  const overdue = await scope.transact(tx =>
    tx
      .select({ id: documents.id, email: customers.email, isReminded })
      .from(documents)
      .leftJoin(customers, eq(customers.id, documents.customerId))
      .where(and(eq(documents.companyId, companyId), isOpen, lt(documents.dueDate, day))),
  );
  const due = overdue.filter(one => !one.isReminded);
  const reachable = due.filter(one => one.email).map(one => one.id);
  const [first = [], ...rest] = inChunks(reachable, QUEUED_AT_ONCE);
  await remindThese(scope, first, day);
  for (const ids of rest) await platform.jobs.enqueue(remindTheRest, { companyId, ids, day });
  return {
    queued: reachable.length,
    withoutEmail: due.length - reachable.length,
    remindedToday: overdue.length - due.length,
  };
}

const isChased = (today: Day) =>
  and(
    eq(documents.imported, false),
    between(documents.dueDate, addDays(today, -LAST_AUTOMATIC_DAY), addDays(today, -1)),
  );

/** Only the newest step that has come is sent, and a reminder by hand stands in for it. */
async function remindByRule(scope: Scope): Promise<void> {
  if (!planHas(scope.plan, 'automaticReminders') || !(await getChoices(scope)).automaticReminders)
    return;
  const today = scope.today();
  await forEachOpen(scope, isChased(today), async document => {
    const { customerId, dueDate } = document;
    if (!dueDate || !customerId || !(await findCustomer(scope, customerId))?.automaticReminders)
      return;
    const step = REMINDER_DAYS.findLast(days => days <= daysBetween(dueDate, today));
    if (step) await remindOnce(scope, document, addDays(dueDate, step));
  });
}

export const sendAutomaticReminders = defineJob({
  name: 'automatic-reminders',
  // Late enough for the night's payments to have been matched.
  schedule: { dailyAtHour: 9 },
  slow: true,
  async run(platform) {
    if (!platform.mailer.canSend) return;
    const rows = await platform.db.statement(tx =>
      tx
        .selectDistinct({ id: documents.companyId })
        .from(documents)
        .where(and(isOpen, isChased(platform.clock.today()))),
    );
    await forEachCompany(
      platform,
      rows.map(row => row.id),
      remindByRule,
    );
  },
});
