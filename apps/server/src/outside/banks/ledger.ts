import { randomUUID } from 'node:crypto';
import { parseBankAccount, type Day, type Minor } from '@haler/core';
import type { OwnAccount } from './bank';

export interface LedgerRow {
  id: string;
  date: Day;
  amount: Minor;
  symbol?: string;
  payer?: string;
  message?: string;
  pending?: boolean;
}

export interface LedgerAccount extends OwnAccount {
  id: string;
  rows: LedgerRow[];
}

/** The books behind a bank's stand-in, each account under the secret that opens it. */
export class Ledger {
  readonly #accounts = new Map<string, LedgerAccount | null>();
  #lastId = 50_000_000;

  open(secret: string, account: OwnAccount): LedgerAccount {
    const opened = { ...account, id: randomUUID(), rows: [] };
    this.#accounts.set(secret, opened);
    return opened;
  }

  expire(secret: string): void {
    this.#accounts.set(secret, null);
  }

  book(secret: string, row: Omit<LedgerRow, 'id'>): LedgerRow {
    const booked = { id: String(++this.#lastId), ...row };
    this.find(secret)?.rows.push(booked);
    return booked;
  }

  /** For trying the app by hand, an account's own number opens it. */
  find(secret: string): LedgerAccount | null {
    if (this.#accounts.has(secret)) return this.#accounts.get(secret) ?? null;
    const iban = parseBankAccount(secret);
    return iban ? this.open(secret, { iban, currency: 'CZK' }) : null;
  }
}

export const bearerOf = (request: Request) =>
  request.headers.get('authorization')?.replace(/^Bearer /, '') ?? '';

export const rowsBetween = ({ rows }: LedgerAccount, from: string | null, to: string | null) =>
  rows.filter(row => row.date >= (from ?? '') && row.date <= (to ?? '9999'));
