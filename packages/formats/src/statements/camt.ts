// ISO 20022 CAMT.053, of any version. Its siblings 052 and 054 hold the same entries.
import { MAX_AMOUNT, decimalToMinor, isDay, negate, type Minor } from '@haler/core';
import { symbolInText, type BankEntry } from '@haler/core/matching';
import { elementAt, elementsAt, textAt, type XmlElement } from '../xml';
import { StatementError, balancesAgree, combine, joined, plainId } from './statement';

const REPORTS = ['BkToCstmrStmt/Stmt', 'BkToCstmrAcctRpt/Rpt', 'BkToCstmrDbtCdtNtfctn/Ntfctn'];

const firstText = (element: XmlElement, ...paths: string[]) =>
  joined(paths.map(path => textAt(element, path)).find(Boolean));

const texts = (element: XmlElement, path: string) => elementsAt(element, path).map(one => one.text);

function signedAmount(element: XmlElement | undefined): Minor | null {
  const text = (element && firstText(element, 'Amt')) ?? '';
  const mark = element && firstText(element, 'CdtDbtInd');
  if (!/^(?=.)\d{0,12}(\.\d{1,2}0{0,3})?$/.test(text) || (mark !== 'CRDT' && mark !== 'DBIT'))
    return null;
  const amount = decimalToMinor(text.replace(/^\./, '0.'));
  if (amount > MAX_AMOUNT) return null;
  return mark === 'DBIT' ? negate(amount) : amount;
}

function readDetails(details: XmlElement, incoming: boolean) {
  const side = incoming ? 'Dbtr' : 'Cdtr';
  const party = `RltdPties/${side}`;
  const number = firstText(details, `${party}Acct/Id/Othr/Id`);
  const bank = firstText(details, `RltdAgts/${side}Agt/FinInstnId/Othr/Id`);
  const message = texts(details, 'RmtInf/Ustrd');
  const places = [
    ...texts(details, 'RmtInf/Strd/CdtrRefInf/Ref'),
    ...texts(details, 'Refs/EndToEndId'),
    ...message,
    ...texts(details, 'RmtInf/Strd/AddtlRmtInf'),
  ];
  return {
    variableSymbol: places.map(symbolInText).find(Boolean) ?? null,
    counterparty: firstText(details, `${party}/Nm`, `${party}/Pty/Nm`, `${party}Acct/Nm`),
    counterAccount:
      firstText(details, `${party}Acct/Id/IBAN`) ??
      (number && bank && !number.includes('/') ? `${number}/${bank}` : number),
    message: joined(...message) ?? firstText(details, 'AddtlTxInf'),
  };
}

function readEntry(entry: XmlElement, position: number, account: XmlElement): BankEntry {
  const amount = signedAmount(entry);
  const when = firstText(entry, 'BookgDt/Dt', 'BookgDt/DtTm', 'ValDt/Dt', 'ValDt/DtTm');
  const date = when?.slice(0, 10) ?? '';
  const currency = elementAt(entry, 'Amt')?.attributes.Ccy ?? firstText(account, 'Acct/Ccy');
  if (amount === null || !isDay(date) || (currency && !/^[A-Z]{3}$/.test(currency))) {
    throw new StatementError('statement_bad_entry', { entry: position });
  }
  // A batch of several payments is not the first one's: its symbol must not take the whole sum.
  const all = elementsAt(entry, 'NtryDtls/TxDtls');
  const details = readDetails((all.length === 1 && all[0]) || entry, amount >= 0);
  return {
    ...details,
    date,
    amount,
    currency,
    bankId: plainId(firstText(entry, 'AcctSvcrRef', 'NtryRef')),
    ownAccount: firstText(account, 'Acct/Id/IBAN', 'Acct/Id/Othr/Id'),
    message: details.message ?? firstText(entry, 'AddtlNtryInf'),
  };
}

function readReport(report: XmlElement) {
  const all = elementsAt(report, 'Ntry');
  const account = { ...report, children: elementsAt(report, 'Acct') };
  const entries = all.flatMap((entry, index) => {
    const status = firstText(entry, 'Sts/Cd', 'Sts')?.toUpperCase() ?? 'BOOK';
    if (/^(PDNG|INFO|FUTR)$/.test(status)) return [];
    if (status !== 'BOOK') throw new StatementError('statement_bad_entry', { entry: index + 1 });
    return [readEntry(entry, index + 1, account)];
  });
  const balance = (code: RegExp) =>
    signedAmount(
      elementsAt(report, 'Bal').find(one => code.test(firstText(one, 'Tp/CdOrPrtry/Cd') ?? '')),
    );
  return {
    entries,
    notBooked: all.length - entries.length,
    addsUp: balancesAgree(balance(/PRCD|OPBD/), entries, balance(/CLBD/)),
  };
}

export function readCamt(root: XmlElement) {
  const reports = REPORTS.flatMap(path => elementsAt(root, path));
  if (reports.length === 0) throw new StatementError('statement_unknown_format');
  return combine('camt', reports.map(readReport));
}
