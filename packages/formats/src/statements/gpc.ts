// GPC (ABO): fixed-width lines. Positions count from 1, as in the banks' descriptions.
import { czechAccountToIban, isDay, negate, type Day } from '@haler/core';
import { plainSymbol, type BankEntry } from '@haler/core/matching';
import { StatementError, balancesAgree, combine, joined, plainId } from './statement';

interface Movement {
  line: string;
  lineNumber: number;
  texts: string[];
}

const HEADER = /^074\d{16}.{20}\d{6}\d{14}[-+0 ]\d{14}/;
const MOVEMENT = /^075\d{16}[\d ]{16}.{13}\d{12}[1-5][\d ]{10}.{20}[\d ]{6}/;
const KB_ORDER = [11, 12, 13, 14, 15, 16, 5, 6, 7, 8, 9, 4, 10, 2, 3, 1];

const at = (line: string, from: number, to: number) => line.slice(from - 1, to).trim();

export const isGpc = (lines: string[]) => lines.slice(0, 20).some(line => HEADER.test(line));

const unshuffle = (digits: string) => KB_ORDER.map(place => digits[place - 1]).join('');

function accountNumber(digits: string): string | null {
  const prefix = Number(digits.slice(0, 6));
  const number = Number(digits.slice(6));
  return number ? `${prefix ? `${prefix}-` : ''}${number}` : null;
}

/** Komerční banka shuffles the digits of accounts; the check digits show which order is right. */
function isShuffled(header: string, movements: Movement[]): boolean {
  const others = movements.slice(0, 50).map(({ line }) => at(line, 20, 35));
  const accounts = [at(header, 4, 19), ...others];
  const valid = (all: string[]) =>
    all.filter(one => czechAccountToIban(`${accountNumber(one)}/0100`)).length;
  return valid(accounts.map(unshuffle)) > valid(accounts);
}

function dayOf({ line, lineNumber }: Movement): Day {
  const text = Number(at(line, 123, 128)) ? at(line, 123, 128) : at(line, 92, 97);
  const day = `20${text.slice(4)}-${text.slice(2, 4)}-${text.slice(0, 2)}`;
  if (!isDay(day)) throw new StatementError('statement_bad_line', { line: lineNumber });
  return day;
}

function readBlock(header: string, movements: Movement[]) {
  const shuffled = isShuffled(header, movements);
  const account = (digits: string) => accountNumber(shuffled ? unshuffle(digits) : digits);
  const balance = (from: number) =>
    Number(at(header, from, from + 13)) * (header[from + 13] === '-' ? -1 : 1);

  const read = (codesOut: string) =>
    movements.map((movement): BankEntry => {
      const { line, texts } = movement;
      const amount = Number(at(line, 49, 60));
      const other = account(at(line, 20, 35));
      return {
        date: dayOf(movement),
        amount: codesOut.includes(at(line, 61, 61)) ? negate(amount) : amount,
        currency: null,
        variableSymbol: plainSymbol(at(line, 62, 71)),
        bankId: plainId(at(line, 36, 48)),
        ownAccount: account(at(header, 4, 19)),
        counterparty: joined(at(line, 98, 117)),
        counterAccount: other && `${other}/${at(line, 74, 77)}`,
        message: joined(at(line, 129, 268), ...texts),
      };
    });
  const reading = (codesOut: string) => {
    const entries = read(codesOut);
    return { entries, addsUp: balancesAgree(balance(46), entries, balance(61)) };
  };

  // Code 4 reverses a debit at Fio and KB, and a credit at Česká spořitelna and ČSOB.
  const withCode = (code: string) => movements.find(({ line }) => line[60] === code);
  const four = withCode('4');
  const fourIn = reading('15');
  if (!four || fourIn.addsUp) return fourIn;
  const fourOut = reading('145');
  if (fourOut.addsUp || withCode('3')) return fourOut;
  if (withCode('5') || shuffled || at(header, 115, 117) === 'FIO') return fourIn;
  throw new StatementError('statement_unclear_reversal', { line: four.lineNumber });
}

export function readGpc(lines: string[]) {
  const blocks: { header: string; movements: Movement[] }[] = [];
  lines.forEach((raw, index) => {
    const line = raw.trimStart();
    const movements = blocks.at(-1)?.movements;
    if (HEADER.test(line)) blocks.push({ header: line, movements: [] });
    else if (movements && MOVEMENT.test(line)) {
      movements.push({ line, lineNumber: index + 1, texts: [] });
    } else if (/^07[45]/.test(line)) {
      throw new StatementError('statement_bad_line', { line: index + 1 });
    } else if (/^07[89]/.test(line)) movements?.at(-1)?.texts.push(at(line, 4, 73));
  });
  return combine(
    'gpc',
    blocks.map(block => readBlock(block.header, block.movements)),
  );
}
