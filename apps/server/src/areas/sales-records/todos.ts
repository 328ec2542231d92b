import type { Todo } from '@haler/contract/todos';
import { addDays, type Translated } from '@haler/core';
import { and, eq, ne } from 'drizzle-orm';
import { HOUR_MS, pragueDay, type Scope } from '../../platform';
import { ALLOWED_MS } from './list';
import { findTill } from './send';
import { salesRecords } from './tables';

const TEXTS = {
  unsent: {
    en: 'A sale has not been reported',
    cs: 'Tržba není zaevidována',
    uk: 'Продаж не зареєстровано',
    ru: 'Продажа не зарегистрирована',
  },
  unsentReason: {
    en: 'It must reach the tax office within 48 hours.',
    cs: 'Finanční správě musí dojít do 48 hodin.',
    uk: 'Він має надійти до податкової за 48 годин.',
    ru: 'Она должна поступить в налоговую за 48 часов.',
  },
  expires: {
    en: 'The sales records certificate ends',
    cs: 'Certifikát pro EET končí',
    uk: 'Сертифікат EET закінчується',
    ru: 'Сертификат EET истекает',
  },
  expiresReason: {
    en: 'Get a new one on the tax portal and upload it.',
    cs: 'Získejte nový na daňovém portálu a nahrajte ho.',
    uk: 'Отримайте новий на податковому порталі й завантажте його.',
    ru: 'Получите новый на налоговом портале и загрузите его.',
  },
} satisfies Record<string, Translated>;

export async function salesTodos(scope: Scope): Promise<Todo[]> {
  const todo = (key: 'unsent' | 'expires', dueDate: string): Todo => ({
    id: `sales-records:${key}`,
    icon: 'tax',
    urgency: key === 'unsent' ? 'high' : 'normal',
    dueDate,
    link: '/sales-records',
    title: TEXTS[key][scope.actor.language],
    reason: TEXTS[`${key}Reason`][scope.actor.language],
  });
  const till = await findTill(scope);
  const [oldest] = await scope.transact(tx =>
    tx
      .select()
      .from(salesRecords)
      .where(and(eq(salesRecords.companyId, scope.companyId), ne(salesRecords.state, 'confirmed')))
      .orderBy(salesRecords.soldAt)
      .limit(1),
  );
  const isStuck =
    oldest &&
    (oldest.state === 'refused' ||
      scope.platform.clock.now().getTime() - oldest.soldAt.getTime() > HOUR_MS);
  return [
    ...(isStuck ? [todo('unsent', pragueDay(new Date(oldest.soldAt.getTime() + ALLOWED_MS)))] : []),
    ...(till && till.expiresOn <= addDays(scope.today(), 30)
      ? [todo('expires', till.expiresOn)]
      : []),
  ];
}
