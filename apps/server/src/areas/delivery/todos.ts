import type { Todo } from '@haler/contract/todos';
import { fill, type Translated } from '@haler/core';
import { and, eq, gt, isNotNull, isNull, notExists, or } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Scope } from '../../platform';
import { DAY_MS } from '../../platform';
import { documents } from '../documents/tables';
import { outgoingMails } from './tables';

const SHOWN_MS = 14 * DAY_MS;

const TEXTS: Translated<{ title: string; reason: string }> = {
  en: {
    title: 'The e-mail with {number} did not go',
    reason: 'Check the address and send it again',
  },
  cs: {
    title: 'E-mail s dokladem {number} neodešel',
    reason: 'Zkontrolujte adresu a odešlete ho znovu',
  },
  uk: {
    title: 'Лист із документом {number} не надіслано',
    reason: 'Перевірте адресу й надішліть ще раз',
  },
  ru: {
    title: 'Письмо с документом {number} не отправлено',
    reason: 'Проверьте адрес и отправьте ещё раз',
  },
};

/** A failure stays on the list until the user tries again, or hands the document over another way. */
export async function failedMailTodos(scope: Scope): Promise<Todo[]> {
  const later = alias(outgoingMails, 'later');
  const since = new Date(scope.platform.clock.now().getTime() - SHOWN_MS);
  const rows = await scope.transact(tx =>
    tx
      .select({ id: outgoingMails.id, documentId: documents.id, number: documents.number })
      .from(outgoingMails)
      .innerJoin(documents, eq(documents.id, outgoingMails.documentId))
      .where(
        and(
          eq(outgoingMails.companyId, scope.companyId),
          isNotNull(outgoingMails.problem),
          gt(outgoingMails.createdAt, since),
          eq(outgoingMails.state, 'failed'),
          or(
            and(eq(outgoingMails.kind, 'document'), isNull(documents.sentAt)),
            and(eq(outgoingMails.kind, 'reminder'), eq(documents.standing, 'open')),
          ),
          notExists(
            tx
              .select()
              .from(later)
              .where(
                and(
                  eq(later.documentId, documents.id),
                  gt(later.createdAt, outgoingMails.createdAt),
                ),
              ),
          ),
        ),
      )
      .limit(5),
  );
  const { title, reason } = TEXTS[scope.actor.language];
  return rows.map(({ id, documentId, number }) => ({
    id: `mail:${id}`,
    icon: 'document',
    urgency: 'high',
    title: fill(title, { number: number ?? '' }),
    reason,
    dueDate: null,
    link: `/documents/${documentId}`,
  }));
}
