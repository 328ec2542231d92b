import type { CurrencySums } from '@haler/contract/documents';
import {
  endOfMonth,
  formatMonth,
  monthOf,
  startOfMonth,
  yearOf,
  yearPeriod,
  type Period,
} from '@haler/core';
import type { CustomerReading } from '@haler/reading/sentence';
import type { Chat } from '../chat';
import type { TextKey } from '../texts';

/** Currencies are never added together. */
export const sumsText = (chat: Chat, sums: CurrencySums) =>
  sums.map(({ amount, currency }) => chat.money(amount, currency)).join(' + ') ||
  chat.money(0, 'CZK');

export function periodText(chat: Chat, { from, to }: Period): string {
  const year = yearPeriod(yearOf(from));
  if (from === year.from && to === year.to) return String(yearOf(from));
  if (from === startOfMonth(to) && to === endOfMonth(from))
    return formatMonth(monthOf(from), chat.language);
  return from === to ? chat.day(from) : `${chat.day(from)} – ${chat.day(to)}`;
}

/** The saved customers that a question is about; none means everybody. */
export const customerIds = ({ id, candidates }: CustomerReading) => (id ? [id] : candidates);

/** An answer about some customers names them, so that it is not taken for everybody's. */
export function sayOfCustomers(chat: Chat, ids: string[], key: TextKey): void {
  const names = ids.map(chat.context.directory.nameOf).join(', ');
  chat.replies.push({ text: names ? `${names}: ${chat.text(key)}` : chat.text(key) });
}

/** A capitalised name that is nobody's must not be answered with everybody's figures. */
export function namesStranger(chat: Chat, customer: CustomerReading): boolean {
  const name = customer.ico ?? customer.name;
  if (customerIds(customer).length > 0 || !name || !/^[\p{Lu}\d]/u.test(name)) return false;
  chat.say('noSuchCustomer', { name });
  return true;
}
