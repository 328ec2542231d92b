// SWIFT MT940 (a statement) and MT942 (movements during the day).
import { isDay, negate, parseAmount, type Day, type Minor } from '@haler/core';
import { symbolInText, type BankEntry } from '@haler/core/matching';
import { StatementError, balancesAgree, combine, joined, plainId } from './statement';

interface Field {
  tag: string;
  lines: string[];
  lineNumber: number;
}

const TAG = /^\s*:(\d\d[A-Z]?):(.*)$/;
const MOVEMENT = /^(\d\d)(\d{4})(\d{4})? *(R?[CD]|E[CD])[A-Z]?(\d+,\d{0,2})(?!\d)(.*)$/;
const BALANCE = /^([CD])\d{6}([A-Z]{3})(\d+,\d{0,2})/;
const ACCOUNT = /(?:\d{1,6}-)?\d{2,16}\/\d{4}\b|\b[A-Z]{2}\d\d[A-Z0-9]{11,30}\b/;

export const isMt940 = (lines: string[]) =>
  [/^\s*:25:/, /^\s*:(60[FM]|34F|61):/].every(tag => lines.some(line => tag.test(line)));

/** The fields of each statement in the file. */
function splitStatements(lines: string[]): Field[][] {
  const statements: Field[][] = [];
  lines.forEach((line, index) => {
    const [, tag, value = ''] = TAG.exec(line) ?? [];
    if (tag === '20' || (tag && statements.length === 0)) statements.push([]);
    const fields = statements.at(-1);
    if (tag) fields?.push({ tag, lines: [value], lineNumber: index + 1 });
    else if (!/^-\}?\s*$|^[-}]*\{/.test(line)) fields?.at(-1)?.lines.push(line);
  });
  return statements;
}

function signed(negative: boolean, text = ''): Minor | null {
  const amount = parseAmount(text);
  return amount !== null && negative ? negate(amount) : amount;
}

/** The booking date has no year, and can lie across New Year from the value date. */
function bookingDay(year: number, value: string, booked = value): Day {
  const months = Number(booked.slice(0, 2)) - Number(value.slice(0, 2));
  const shift = months > 6 ? -1 : months < -6 ? 1 : 0;
  return `${2000 + year + shift}-${booked.slice(0, 2)}-${booked.slice(2)}`;
}

function readDetails(lines: string[]) {
  // A line may end in the middle of a number, and an editor may pad it there.
  const text = lines
    .slice(0, 100)
    .map((line, at) =>
      /^\d/.test(lines[at + 1] ?? '') && /\d$/.test(line.trimEnd()) ? line.trimEnd() : line,
    )
    .join('')
    .slice(0, 2000)
    .replace(/\s/g, ' ');
  const [kind = '', ...rest] = text.split(/\?(?=\d\d)/);
  const parts = new Map(rest.map(part => [Number(part.slice(0, 2)), part.slice(2).trim()]));
  const pick = (...numbers: number[]) =>
    joined(...numbers.map(number => parts.get(number)).filter(part => part !== '.'));
  const pieces = parts.size > 0 ? [...parts.values()] : [text];
  const symbolField = pieces.find(piece => /^VS:\d*$/.test(piece));
  const account = ACCOUNT.exec(pieces.join(' '))?.[0];
  const domestic = kind.trim() === '111';
  const free = pieces.filter(piece => !/^(\.|[VSK]S:.*|[-\d/]*)$/.test(piece));
  return {
    variableSymbol: symbolInText(symbolField ?? pieces.join(' ')),
    counterparty: domestic ? pick(0) : pick(32),
    counterAccount: account?.replace(/^0+-/, '') ?? null,
    message: domestic ? pick(25, 26, 27, 28) : joined(...free),
  };
}

function readOne(fields: Field[]) {
  const first = (tag: RegExp) => fields.find(field => tag.test(field.tag))?.lines[0]?.trim() ?? '';
  const balance = (tag: RegExp) => {
    const [, mark, , amount] = BALANCE.exec(first(tag)) ?? [];
    return signed(mark === 'D', amount);
  };
  const currency = BALANCE.exec(first(/^60/))?.[2] ?? /^[A-Z]{3}/.exec(first(/^34F/))?.[0] ?? null;
  // ČSOB puts the bank's code first.
  const ownAccount = joined(first(/^25/).replace(/^(\d{4})\/([-\d]{5,})$/, '$2/$1'));

  const entries: BankEntry[] = [];
  let notBooked = 0;
  fields.forEach((field, index) => {
    if (field.tag !== '61') return;
    const [, year, value = '', booked, mark = '', digits, rest = ''] =
      MOVEMENT.exec(field.lines[0] ?? '') ?? [];
    const amount = signed(mark === 'D' || mark === 'RC', digits);
    const date = bookingDay(Number(year), value, booked);
    if (amount === null || !isDay(date)) {
      throw new StatementError('statement_bad_line', { line: field.lineNumber });
    }
    if (mark.startsWith('E')) return void (notBooked += 1);
    const next = fields[index + 1];
    entries.push({
      date,
      amount,
      currency,
      bankId: plainId(rest.split('//')[1]),
      ownAccount,
      ...readDetails(next?.tag === '86' ? next.lines : []),
    });
  });
  return { entries, notBooked, addsUp: balancesAgree(balance(/^60/), entries, balance(/^62/)) };
}

export function readMt940(lines: string[]) {
  const statements = splitStatements(lines);
  const intraday = statements.flat().some(field => field.tag === '34F');
  return combine(intraday ? 'mt942' : 'mt940', statements.map(readOne));
}
