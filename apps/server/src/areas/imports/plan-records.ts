import { setImmediate } from 'node:timers/promises';
import type { Company } from '@haler/contract/companies';
import type { ImportChoices } from '@haler/contract/imports';
import { normalizeIco, type Decimal } from '@haler/core';
import { vatStatusOn } from '@haler/core/companies';
import { payableOf, totalOf, type ExchangeDocument } from '@haler/formats/exchange';
import { oneLine } from '@haler/formats/text';
import { AppError, inChunks, type Scope } from '../../platform';
import { getRate } from '../rates';
import type { Sale } from './pair-advances';
import { remarkOf, type Found } from './read-files';
import type { Planned, RecordRow, Remark } from './tables';
import { toCustomer, toDocument, toExpense } from './to-books';

export type PlannedRecord = Pick<RecordRow, 'state' | 'kind' | 'shown' | 'remark' | 'planned'> & {
  /** Whether the file says if it is paid, and whether it lists lines. */
  saysPaid: boolean;
  hasLines: boolean;
  ties: Pick<Sale, 'related' | 'isSettled' | 'mayHideAdvance'>;
};

export const isOfAnother = ({ ownerIco }: Found, company: Company) =>
  Boolean(ownerIco) && normalizeIco(ownerIco ?? '') !== company.ico;

function doubtOf({ document, vatDoubt, rows, isPrinted }: Found, company: Company): Remark | null {
  if (isPrinted) return { code: 'import_check_pdf' };
  if (rows) return { code: `import_rows_${rows}` };
  if (vatDoubt === 'estimated') return { code: 'import_vat_estimated' };
  const isPayer = document && vatStatusOn(company.vatHistory, document.issueDate) === 'payer';
  return vatDoubt && isPayer ? { code: 'import_vat_unknown' } : null;
}

const shownOf = ({ file, line, document, customer }: Found): RecordRow['shown'] => ({
  file,
  line,
  number: document?.number ? oneLine(document.number.slice(0, 60)) : null,
  name: (document?.party ?? customer)?.name ?? null,
  date: document?.issueDate ?? null,
  total: document ? totalOf(document) : null,
  currency: document?.currency.slice(0, 3) ?? null,
});

/** Checks each record by itself, as saving it would. It may ask ČNB for rates. */
export async function planRecords(
  scope: Scope,
  company: Company,
  choices: ImportChoices,
  records: Found[],
): Promise<PlannedRecord[]> {
  const today = scope.today();
  const rates = new Map<string, Decimal | undefined>();

  async function completed(document: ExchangeDocument): Promise<ExchangeDocument> {
    const { currency, taxableDate, issueDate } = document;
    const paid =
      document.paid === undefined && choices.assumePaid
        ? { date: null, amount: payableOf(document) }
        : document.paid;
    if (currency === 'CZK' || document.fxRate) return { ...document, paid };
    const key = `${currency} ${taxableDate ?? issueDate}`;
    if (!rates.has(key))
      rates.set(key, (await getRate(scope.platform, currency, taxableDate ?? issueDate))?.rate);
    if (!rates.get(key)) throw new AppError('import_no_rate', { currency });
    return { ...document, paid, fxRate: rates.get(key) };
  }

  async function plan(found: Found): Promise<Planned> {
    if (found.customer) return { kind: 'customers', customer: toCustomer(found.customer) };
    if (!found.document)
      throw new AppError(found.problem?.code ?? 'import_nothing', found.problem?.values);
    if (!choices.anyCompany && isOfAnother(found, company))
      throw new AppError('import_other_company', { ico: found.ownerIco?.slice(0, 20) ?? '' });
    const source = await completed(found.document);
    if (source.side === 'received')
      return {
        kind: 'expenses',
        expense: { ...toExpense(source, today), fileId: found.pdfFileId },
      };
    return {
      kind: 'documents',
      document: { ...toDocument(source, today), pdfFileId: found.pdfFileId },
      customer: source.party && toCustomer(source.party),
    };
  }

  const all: PlannedRecord[] = [];
  for (const part of inChunks(records, 200)) {
    await setImmediate();
    for (const found of part) {
      const record = {
        shown: shownOf(found),
        saysPaid: found.document?.paid !== undefined,
        hasLines: Boolean(found.document?.lines.length),
        ties: {
          mayHideAdvance: found.document?.mayHideAdvance ?? false,
          related: found.document?.related ?? [],
          isSettled: found.document?.isSettled ?? false,
        },
      };
      try {
        const planned = await plan(found);
        all.push({
          ...record,
          state: 'new',
          kind: planned.kind,
          planned,
          remark: doubtOf(found, company),
        });
      } catch (error) {
        all.push({ ...record, state: 'bad', kind: null, planned: null, remark: remarkOf(error) });
      }
    }
  }
  return all;
}
