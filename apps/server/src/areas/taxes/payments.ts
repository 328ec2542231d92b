import type { Company } from '@haler/contract/companies';
import type { TaxEvent } from '@haler/contract/taxes';
import type { Minor } from '@haler/core';
import { taxOfficeName } from '@haler/core/companies';
import { paymentQr } from '@haler/core/documents';
import { SOCIAL_SECURITY, healthInsurer, taxOfficeIban, type TaxKind } from '@haler/core/taxes';
import type { CalendarEntry } from './dates';

function payeeOf({ kind, profile }: CalendarEntry, { taxOffice, dic, ownDic, ico }: Company) {
  const isCompany = profile.regime === 'company';
  const office = (tax: TaxKind, taxNumber: string | null) => ({
    payee: taxOfficeName(taxOffice),
    iban: taxOfficeIban(taxOffice, tax),
    symbol: taxNumber?.replace(/^CZ/, '') ?? (isCompany ? ico : profile.birthNumber),
  });
  switch (kind) {
    case 'vatReturn':
      return office('vat', dic);
    case 'flatPayment':
      return office('flat', dic);
    case 'incomeTax':
    case 'companyTax':
    case 'taxAdvance':
      return office(isCompany ? 'company' : 'personal', ownDic ?? dic);
    case 'social':
    case 'socialAdvance':
      return {
        payee: SOCIAL_SECURITY.name,
        iban: profile.socialAccount,
        symbol: profile.socialSymbol,
      };
    case 'health':
    case 'healthAdvance':
      return {
        payee: healthInsurer(profile.healthInsurer)?.name,
        iban: profile.healthAccount,
        symbol: profile.birthNumber,
      };
    default:
      return null;
  }
}

/** The code carries no date: the money must arrive by the deadline, not leave on it. */
export function paymentOf(
  entry: CalendarEntry,
  company: Company,
  sureAmount: Minor | null,
): TaxEvent['payment'] {
  const { payee, iban, symbol } = payeeOf(entry, company) ?? {};
  if (!payee || !iban || !symbol) return null;
  const request = {
    account: { iban, bic: null },
    amount: sureAmount ?? 0,
    currency: 'CZK',
    payeeName: payee,
    variableSymbol: symbol,
  };
  return { payee, iban, symbol, qr: paymentQr(request) };
}
