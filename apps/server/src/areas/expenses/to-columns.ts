import type { ExpenseFields } from '@haler/contract/expenses';
import { fold, foldedWords, MAX_AMOUNT, sumBy, vatNumberCountry } from '@haler/core';
import type { Decimal } from '@haler/core';
import { inCrowns, isReverseCharge, signedLikeTotal } from '@haler/core/expenses';
import { guessCategory } from '@haler/reading/receipt';
import { invalidField, keepFile, type Scope } from '../../platform';
import { getRate } from '../rates';
import { rememberedCategory } from './hints';
import { supplierKeyOf } from './rows';

interface Rate {
  fxRate: Decimal | null;
  awaitsRate: boolean;
}

/** Crowns for one unit. Asking the bank for it must happen outside a transaction. */
export async function rateFor(scope: Scope, fields: ExpenseFields): Promise<Rate> {
  if (fields.currency === 'CZK') return { fxRate: null, awaitsRate: false };
  if (fields.fxRate !== null) return { fxRate: fields.fxRate, awaitsRate: false };
  const published = await getRate(scope.platform, fields.currency, fields.date);
  if (!published) throw invalidField('fxRate', 'expense_rate_unknown');
  return { fxRate: published.rate, awaitsRate: published.provisional };
}

/** Checks what the user confirmed, and adds what follows from it. It keeps the file for good. */
export async function toColumns(scope: Scope, fields: ExpenseFields, rate: Rate) {
  const { supplierName, supplierIco, supplierDic, description, totalGross } = fields;
  const printedRows = fields.vatRows.filter(row => row.base !== 0 || row.vat !== 0);
  const vatRows = isReverseCharge(fields.vatTreatment)
    ? []
    : signedLikeTotal(printedRows, totalGross);
  if (Math.abs(sumBy(vatRows, row => row.vat)) * 2 > Math.abs(totalGross)) {
    throw invalidField('vatRows', 'expense_vat_too_large');
  }
  const totalCzk = inCrowns(totalGross, rate);
  if (Math.abs(totalCzk) > MAX_AMOUNT) throw invalidField('totalGross', 'too_large');
  const file = fields.fileId === null ? null : await keepFile(scope, fields.fileId);
  const words = [supplierName, supplierIco, supplierDic, fields.number, description].join(' ');
  const countryOfNumber =
    supplierDic && !supplierDic.startsWith('EU') ? vatNumberCountry(supplierDic) : null;
  return {
    ...fields,
    ...rate,
    vatRows,
    totalCzk,
    number: fields.number || null,
    category:
      fields.category ??
      (await rememberedCategory(scope, fields)) ??
      guessCategory([fold(words)]) ??
      'other',
    supplierCountry: countryOfNumber ?? fields.supplierCountry,
    supplierKey: supplierKeyOf(supplierName),
    searchText: foldedWords(words).join(' '),
    fileContentType: file?.contentType ?? null,
    fileHash: file?.hash ?? null,
    updatedAt: scope.platform.clock.now(),
  };
}
