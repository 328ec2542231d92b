import { warningText, type WatchedDetails } from '@haler/contract/register';
import type { Todo } from '@haler/contract/todos';
import { addDays, addressLines, fill, type Translated, type UiLanguage } from '@haler/core';
import { VAT_STATUS_NAMES } from '@haler/core/companies';
import { and, eq, gt, isNotNull, ne } from 'drizzle-orm';
import type { Scope } from '../../platform';
import { companyProfiles } from '../companies/tables';
import { customers } from '../customers/tables';
import { documents } from '../documents/tables';
import type { Check } from './record-checks';
import { registerChecks, viesProofs } from './tables';

/** After an import many can differ; the next ones appear as these are dealt with. */
const MOST_SHOWN = 3;

const CUSTOMER_TITLE: Translated = {
  en: 'The register has other details for {name}',
  cs: 'Rejstřík uvádí jiné údaje: {name}',
  uk: 'У реєстрі інші дані: {name}',
  ru: 'В реестре другие данные: {name}',
};
const OWN_TITLE: Translated = {
  en: 'The register has other details for your business',
  cs: 'Rejstřík uvádí o vaší firmě jiné údaje',
  uk: 'У реєстрі інші дані про ваш бізнес',
  ru: 'В реестре другие данные о вашем бизнесе',
};

const INVALID_TITLE: Translated = {
  en: 'Invoice {number} went to a VAT number that is not valid',
  cs: 'Faktura {number} je vystavena na neplatné DIČ',
  uk: 'Рахунок {number} виставлено на нечинний номер ПДВ',
  ru: 'Счёт {number} выставлен на недействительный номер НДС',
};
// By then the month's EC sales list, which the tax office checks against VIES, has been filed.
const INVALID_SHOWN_DAYS = 60;

function invalidNumberTodo(
  { id, number }: { id: string; number: string | null },
  language: UiLanguage,
): Todo {
  return {
    id: `vies:${id}`,
    icon: 'document',
    urgency: 'high',
    title: fill(INVALID_TITLE[language], { number: number ?? '' }),
    reason: warningText({ code: 'vatNumberInvalid' }, language).advice,
    dueDate: null,
    link: `/documents/${id}`,
  };
}

function inWords({ name, address, vatStatus, dic }: WatchedDetails, language: UiLanguage) {
  const parts = [
    name,
    address && addressLines(address).join(', '),
    vatStatus && VAT_STATUS_NAMES[vatStatus][language],
    dic,
  ];
  return parts.filter(Boolean).join(', ') || '—';
}

function changeTodo(
  { changeId, change, customerId }: Check,
  title: string,
  language: UiLanguage,
): Todo[] {
  if (!change) return [];
  return [
    {
      id: `register-change:${changeId}`,
      icon: customerId ? 'customer' : 'company',
      urgency: !customerId && change.registered.vatStatus ? 'high' : 'normal',
      title,
      reason: `${inWords(change.saved, language)} → ${inWords(change.registered, language)}`,
      dueDate: null,
      link: `/register/changes/${changeId}`,
    },
  ];
}

function ownTodos(check: Check, language: UiLanguage): Todo[] {
  const pressing = check.warnings.filter(({ code }) =>
    ['ownAccountNotPublished', 'unreliablePayer'].includes(code),
  );
  const warnings = pressing.map((warning): Todo => {
    const { title, advice } = warningText(warning, language);
    const link =
      warning.code === 'ownAccountNotPublished' ? '/settings/accounts' : '/settings/company';
    return {
      id: `register:${warning.code}`,
      icon: 'company',
      urgency: 'normal',
      title,
      reason: advice,
      dueDate: null,
      link,
    };
  });
  return [...changeTodo(check, OWN_TITLE[language], language), ...warnings];
}

export function registerTodos(scope: Scope): Promise<Todo[]> {
  const { language } = scope.actor;
  const { partyId, partyVersion, changeId, companyId } = registerChecks;
  return scope.transact(async tx => {
    const own = await tx
      .select({ check: registerChecks })
      .from(registerChecks)
      .innerJoin(
        companyProfiles,
        and(eq(companyProfiles.companyId, partyId), eq(companyProfiles.version, partyVersion)),
      )
      .where(eq(partyId, scope.companyId));
    const changed = await tx
      .select({ check: registerChecks, name: customers.name })
      .from(registerChecks)
      .innerJoin(customers, and(eq(customers.id, partyId), eq(customers.version, partyVersion)))
      .where(and(eq(companyId, scope.companyId), isNotNull(changeId)))
      .orderBy(customers.sortKey)
      .limit(MOST_SHOWN);
    const invalid = await tx
      .select({ id: documents.id, number: documents.number })
      .from(viesProofs)
      .innerJoin(documents, eq(documents.id, viesProofs.documentId))
      .where(
        and(
          eq(viesProofs.companyId, scope.companyId),
          eq(viesProofs.valid, false),
          ne(documents.standing, 'cancelled'),
          gt(documents.issueDate, addDays(scope.today(), -INVALID_SHOWN_DAYS)),
        ),
      )
      .limit(MOST_SHOWN);
    return [
      ...invalid.map(document => invalidNumberTodo(document, language)),
      ...own.flatMap(({ check }) => ownTodos(check, language)),
      ...changed.flatMap(({ check, name }) =>
        changeTodo(check, fill(CUSTOMER_TITLE[language], { name }), language),
      ),
    ];
  });
}
