// ČSOB's own XML.
import { negate, parseAmount, type Minor } from '@haler/core';
import { plainSymbol, type BankEntry } from '@haler/core/matching';
import { TableError, currencyIn, dateReader } from '../table';
import { elementsAt, textAt, type XmlElement } from '../xml';
import { StatementError, balancesAgree, combine, joined, plainId } from './statement';

const MESSAGE = [
  'PART_ID1_1',
  'PART_ID1_2',
  'PART_ID2_1',
  'PART_ID2_2',
  'PART_MSG_1',
  'PART_MSG_2',
];

const text = (element: XmlElement, name: string) => joined(textAt(element, name));

function amountOf(element: XmlElement, field: string): Minor | null {
  const amount = parseAmount(text(element, `${field}_CASTKA`) ?? '');
  const debit = text(element, `${field}_CD_INDIK`) === 'D';
  return amount !== null && amount > 0 && debit ? negate(amount) : amount;
}

function readOne(statement: XmlElement) {
  const readDate = dateReader([]);
  const ownAccount = text(statement, 'S25_CISLO_UCTU');
  const entries = elementsAt(statement, 'FINSTA05').map((row, index): BankEntry => {
    const refusal = () => new StatementError('statement_bad_entry', { entry: index + 1 });
    const amount = amountOf(row, 'S61');
    if (amount === null) throw refusal();
    const account = text(row, 'PART_ACCNO');
    const bank = text(row, 'PART_BANK_ID');
    try {
      return {
        date: readDate(text(row, 'DPROCD') ?? text(row, 'S61_DATUM') ?? '', index + 1),
        amount,
        currency: currencyIn(text(row, 'S61_MENA') ?? ''),
        variableSymbol: plainSymbol(text(row, 'S86_VARSYMOUR')),
        bankId: plainId(text(row, 'REF_TRANS_SYS')),
        ownAccount,
        counterparty: text(row, 'PART_ACC_ID'),
        counterAccount: account && bank && /^\d+$/.test(bank) ? `${account}/${bank}` : account,
        message: joined(...MESSAGE.map(name => text(row, name))) ?? text(row, 'S61_POST_NAR'),
      };
    } catch (error) {
      throw error instanceof TableError ? refusal() : error;
    }
  });
  const addsUp = balancesAgree(amountOf(statement, 'S60'), entries, amountOf(statement, 'S62'));
  return { entries, addsUp };
}

export const readFinsta = (root: XmlElement) =>
  combine('finsta', elementsAt(root, 'FINSTA03').map(readOne));
