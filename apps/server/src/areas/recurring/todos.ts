import { errorText } from '@haler/contract';
import type { Todo } from '@haler/contract/todos';
import type { Translated } from '@haler/core';
import { and, eq, inArray, isNotNull, isNull, or } from 'drizzle-orm';
import { on, type Scope } from '../../platform';
import { documentIssued } from '../documents/events';
import { documents } from '../documents/tables';
import { recurringRuns } from './tables';

const TEXTS: Translated<{ check: string; stuck: string }> = {
  en: { check: 'Check a recurring invoice', stuck: 'A recurring invoice did not go out' },
  cs: { check: 'Zkontrolujte pravidelnou fakturu', stuck: 'Pravidelná faktura neodešla' },
  uk: { check: 'Перевірте регулярний рахунок', stuck: 'Регулярний рахунок не надіслано' },
  ru: { check: 'Проверьте регулярный счёт', stuck: 'Регулярный счёт не отправлен' },
};

/** Once the user has issued it, it is in their hands. */
export const forgetRun = on(documentIssued, async (scope, { document }) => {
  if (scope.actor.via !== 'system')
    await scope.transact(tx =>
      tx.delete(recurringRuns).where(eq(recurringRuns.documentId, document.id)),
    );
});

export async function recurringTodos(scope: Scope): Promise<Todo[]> {
  const { language } = scope.actor;
  const rows = await scope.transact(tx =>
    tx
      .select({
        id: documents.id,
        customer: documents.customerName,
        subject: documents.subject,
        problem: recurringRuns.problem,
      })
      .from(recurringRuns)
      .innerJoin(documents, eq(documents.id, recurringRuns.documentId))
      .where(
        and(
          eq(recurringRuns.companyId, scope.companyId),
          isNull(documents.sentAt),
          inArray(documents.standing, ['draft', 'open']),
          or(eq(recurringRuns.mode, 'draft'), isNotNull(recurringRuns.problem)),
        ),
      )
      .limit(10),
  );
  return rows.map(({ id, customer, subject, problem }) => ({
    id: `recurring:${id}`,
    icon: 'document',
    urgency: problem ? 'high' : 'normal',
    title: problem ? TEXTS[language].stuck : TEXTS[language].check,
    reason: problem
      ? errorText(problem.code, language, problem.values)
      : [customer, subject].filter(Boolean).join(' · '),
    dueDate: null,
    link: `/documents/${id}`,
  }));
}
