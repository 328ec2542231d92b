import { setTimeout as sleep } from 'node:timers/promises';
import type { Company } from '@haler/contract/companies';
import type { RegisterCard, RegisterWarning } from '@haler/contract/register';
import { normalizeDic, parseBankAccount } from '@haler/core';
import { LRUCache } from 'lru-cache';
import { publishedOn } from '../../outside/vat-register/answers';
import type { Platform, Scope } from '../../platform';
import { getCompany } from '../companies';
import { unreliability, warningsOf } from './cards';
import { lookUpNumber, readRegisterNumber, registerNumberOf, type Numbered } from './look-up';
import { recall, recallStored, type Recall } from './memory';
import { vatEntries } from './sources';

const PATIENCE_MS = 3000;
// A draft is previewed at every edit, and must not wait for a silent register, or call it, each time.
const recentTries = new WeakMap<Platform, LRUCache<string, Promise<unknown>>>();

/** Gives the registers a short while to answer, then goes by what is stored. Their call goes on. */
async function promptly<T>(
  { platform }: Scope,
  question: unknown,
  work: (from: Recall) => Promise<T>,
): Promise<T> {
  const tries =
    recentTries.get(platform) ?? new LRUCache<string, Promise<unknown>>({ max: 1000, ttl: 20_000 });
  recentTries.set(platform, tries);
  const key = JSON.stringify([platform.clock.today(), question]);
  if (!tries.has(key)) {
    const asking = work(recall).catch((err: unknown) =>
      platform.log.error({ err }, 'a register check failed'),
    );
    tries.set(key, Promise.race([asking, sleep(PATIENCE_MS, undefined, { ref: false })]));
  }
  await tries.get(key);
  return work(recallStored);
}

async function warningsFrom(scope: Scope, customer: Numbered, from: Recall) {
  return (await lookUpNumber(scope, registerNumberOf(customer), { from })).warnings;
}

/** What to say before this customer is invoiced. It may call the registers, for at most 3 s. */
export const customerWarnings = (scope: Scope, customer: Numbered): Promise<RegisterWarning[]> =>
  promptly(scope, registerNumberOf(customer), from => warningsFrom(scope, customer, from));

interface Supplier {
  ico?: string | null;
  dic?: string | null;
  /** The account that the supplier asks to be paid to, as a Czech number or an IBAN. */
  iban?: string | null;
}

/** What to say before this supplier is paid. Only a VAT payer can become liable (VAT Act §109). */
export async function supplierWarnings(
  scope: Scope,
  { ico, dic, iban }: Supplier,
): Promise<RegisterWarning[]> {
  const { vatPayer } = await getCompany(scope);
  const account = vatPayer && parseBankAccount(iban ?? '');
  return promptly(scope, [ico, dic], async from => {
    const card = await lookUpNumber(scope, readRegisterNumber(ico || dic || ''), { from });
    const vatNumber = card.subject?.dic ? normalizeDic(card.subject.dic) : normalizeDic(dic ?? '');
    const entry = vatNumber
      ? (await from(scope, vatEntries, [vatNumber])).get(vatNumber)?.value
      : null;
    return warningsOf({
      ...Object.fromEntries(card.warnings.map(({ code, since }) => [code, since ?? true])),
      unreliablePayer: unreliability(entry),
      accountNotPublished: Boolean(
        account &&
        entry?.status === 'payer' &&
        !publishedOn(entry, scope.today()).includes(account),
      ),
    });
  });
}

export function ownWarnings(company: Company, card: RegisterCard): RegisterWarning[] {
  const published = card.subject?.vatStatus === 'payer' ? card.subject.publishedAccounts : null;
  const unpublished = company.accounts.some(
    account => account.isDefault && published?.includes(account.iban) === false,
  );
  return [
    ...card.warnings,
    ...warningsOf({ ownAccountNotPublished: company.vatPayer && unpublished }),
  ];
}
