import type { MailKind, MailProposal } from '@haler/contract/delivery';
import { fill, formatDay, formatMoney, type Locale } from '@haler/core';
import { amountDue, type FrozenDocument } from '@haler/core/documents';
import { AppError, type Scope } from '../../platform';
import { findCustomer } from '../customers';
import { getStoredDocument, isIssued, type IssuedDocument } from '../documents';
import { getMailText } from './choices';
import { CUSTOMER_TEXTS } from './texts';

/** A bilingual document is for someone who reads Czech or English; their country tells which. */
function localeOf({ language, customer }: FrozenDocument): Locale {
  if (language !== 'bilingual') return language;
  return ['CZ', 'SK'].includes(customer?.address.country ?? 'CZ') ? 'cs' : 'en';
}

export async function loadSendable(scope: Scope, documentId: string): Promise<IssuedDocument> {
  const document = await getStoredDocument(scope, documentId);
  if (!isIssued(document)) throw new AppError('send_before_issue');
  return document;
}

export async function proposeFor(
  scope: Scope,
  document: IssuedDocument,
  kind: MailKind,
  wanted?: Locale,
): Promise<MailProposal> {
  const { frozen, number, currency, dueDate } = document;
  // Today's address, not the frozen one: the old one may be why the first mail failed.
  const customer = document.customerId ? await findCustomer(scope, document.customerId) : null;
  const locale = wanted ?? customer?.mailLanguage ?? localeOf(frozen);
  const { subject, text } = await getMailText(scope, { kind, locale });
  const values = {
    number,
    document: CUSTOMER_TEXTS[locale].names[document.type],
    amount: formatMoney(
      kind === 'reminder'
        ? document.balance
        : kind === 'thanks'
          ? document.payable
          : amountDue(frozen),
      currency,
      locale,
    ),
    dueDate: dueDate ? formatDay(dueDate, locale) : '',
    customer: frozen.customer?.name ?? '',
    company: frozen.seller.name,
  };
  return {
    locale,
    to: customer?.email ? [customer.email] : [],
    subject: fill(subject, values).slice(0, 200),
    text: fill(text, values),
  };
}

/** The mail as it would go, for the user to check or edit. */
export const proposeMail = (
  scope: Scope,
  documentId: string,
  { kind, locale }: { kind: MailKind; locale?: Locale },
) =>
  scope.transact(async () =>
    proposeFor(scope, await loadSendable(scope, documentId), kind, locale),
  );
