import type { DeliverySettings, MailKind, MailText, SavedText } from '@haler/contract/delivery';
import type { Locale } from '@haler/core';
import { and, eq } from 'drizzle-orm';
import { audit, type Scope } from '../../platform';
import { deliveryChoices, mailTexts } from './tables';
import { CUSTOMER_TEXTS } from './texts';

const DEFAULTS: DeliverySettings = { automaticReminders: true, thankYou: true };

export async function getChoices(scope: Scope): Promise<DeliverySettings> {
  const [row] = await scope.transact(tx =>
    tx.select().from(deliveryChoices).where(eq(deliveryChoices.companyId, scope.companyId)),
  );
  return row ?? DEFAULTS;
}

export function saveChoices(
  scope: Scope,
  changes: Partial<DeliverySettings>,
): Promise<DeliverySettings> {
  const { companyId } = scope;
  return scope.transact(async tx => {
    await tx
      .insert(deliveryChoices)
      .values({ ...DEFAULTS, ...changes, companyId })
      .onConflictDoUpdate({ target: deliveryChoices.companyId, set: { ...changes, companyId } });
    await audit(scope, 'delivery.changed', null, changes);
    return getChoices(scope);
  });
}

interface TextKey {
  kind: MailKind;
  locale: Locale;
}

const named = ({ companyId }: Scope, { kind, locale }: TextKey) =>
  and(eq(mailTexts.companyId, companyId), eq(mailTexts.kind, kind), eq(mailTexts.locale, locale));

export async function getMailText(scope: Scope, key: TextKey): Promise<SavedText> {
  const [own] = await scope.transact(tx => tx.select().from(mailTexts).where(named(scope, key)));
  return { ...key, ...(own ?? CUSTOMER_TEXTS[key.locale][key.kind]), isDefault: !own };
}

export function saveMailText(
  scope: Scope,
  { own, ...key }: TextKey & { own: MailText | null },
): Promise<SavedText> {
  return scope.transact(async tx => {
    await tx.delete(mailTexts).where(named(scope, key));
    if (own) await tx.insert(mailTexts).values({ ...key, ...own, companyId: scope.companyId });
    return getMailText(scope, key);
  });
}
