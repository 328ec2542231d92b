import { setTimeout } from 'node:timers/promises';
import type { ExpenseProposal } from '@haler/contract/expenses';
import { fold, hasValidIcoCheckDigit } from '@haler/core';
import { grossOfRates, type Party } from '@haler/core/documents';
import {
  filledRates,
  partyFrom,
  withSignOfType,
  type ExchangeDocument,
} from '@haler/formats/exchange';
import { AppError, loadFile, type Scope } from '../../platform';
import { findCustomerByIco } from '../customers';
import { proposeExpense, readFileText } from '../expenses';
import { lookUpSubject } from '../register';

/** Nobody edits an imported record before it is saved, so a doubt about these refuses it. */
const DECISIVE: ExpenseProposal['doubtful'] = ['date', 'currency', 'totalGross', 'vatRows'];

async function proposePatiently(scope: Scope, fileId: string): Promise<ExpenseProposal> {
  for (let attempt = 0; ; attempt++) {
    try {
      return await proposeExpense(scope, fileId);
    } catch (error) {
      if (!(error instanceof AppError) || error.code !== 'rate_limited' || attempt === 2)
        throw error;
      await setTimeout(Number(error.values.seconds) * 1000);
    }
  }
}

/** The reader looks only for a supplier, so on our own invoice the customer is the one other IČO. */
async function customerOn(scope: Scope, fileId: string, ownIco: string): Promise<Party> {
  const text = fold((await readFileText((await loadFile(scope, fileId)).bytes)).text);
  const printed = [
    ...text.matchAll(/\b(?:ico?|company id|reg\w*\.? n\w+)\b\D{0,25}(\d{8})\b/g),
  ].map(match => match[1] ?? '');
  const [ico, another] = new Set(
    printed.filter(one => one !== ownIco && hasValidIcoCheckDigit(one)),
  );
  const customer =
    ico &&
    !another &&
    ((await findCustomerByIco(scope, ico)) ?? (await lookUpSubject(scope, ico)).subject);
  const party =
    customer &&
    partyFrom({ name: customer.name, ico: customer.ico, dic: customer.dic, ...customer.address });
  if (!party) throw new AppError('import_unsure_pdf');
  return party;
}

/** A PDF with no ISDOC, through the reader of expenses. It counts as one of the plan's readings. */
export async function readPrinted(
  scope: Scope,
  fileId: string,
  ownIco: string,
): Promise<ExchangeDocument> {
  const { fields, doubtful, warnings } = await proposePatiently(scope, fileId);
  const {
    date,
    totalGross,
    vatRows,
    number,
    dueDate,
    currency,
    fxRate,
    paymentMethod,
    paidDate,
    category,
  } = fields;
  const isOwn = warnings.includes('ownDocument');
  const unsure = doubtful.some(field => DECISIVE.includes(field) || (isOwn && field === 'number'));
  if (date === null || totalGross === null || unsure || warnings.includes('advanceDeducted'))
    throw new AppError('import_unsure_pdf');
  const rest = totalGross - grossOfRates(vatRows);
  const rounding = vatRows.length > 0 && Math.abs(rest) < 100 ? rest : 0;
  const supplier = {
    name: fields.supplierName,
    ico: fields.supplierIco,
    dic: fields.supplierDic,
    country: fields.supplierCountry,
  };
  return withSignOfType({
    number,
    dueDate,
    currency,
    fxRate,
    paymentMethod,
    category,
    rounding,
    side: isOwn ? 'issued' : 'received',
    type: warnings.includes('notATaxDocument') ? 'advance' : 'invoice',
    issueDate: fields.issueDate ?? date,
    taxableDate: date,
    party: isOwn ? await customerOn(scope, fileId, ownIco) : partyFrom(supplier),
    subject: fields.description,
    lines: [],
    rates: filledRates([...vatRows, { rate: 0, base: rest - rounding, vat: 0 }]),
    advances: [],
    treatment: isOwn && fields.vatTreatment !== 'domesticReverse' ? null : fields.vatTreatment,
    paid: paidDate ? { date: paidDate, amount: totalGross } : undefined,
  });
}
