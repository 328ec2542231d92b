import { and, eq } from 'drizzle-orm';
import { insertRows } from '../../platform';
import { getCompany } from '../companies';
import { deductAdvances } from './deduct-advances';
import { defineImportJob } from './import-job';
import { markKnownRecords } from './mark-known';
import { isOfAnother, planRecords, type PlannedRecord } from './plan-records';
import { readFiles } from './read-files';
import { importRecords, imports } from './tables';

/** A list of customers knows more of them than an invoice does, and a credit note needs its invoice. */
const turnOf = ({ planned }: PlannedRecord) =>
  planned?.kind === 'customers'
    ? 0
    : planned?.kind === 'documents' && planned.document.type === 'credit'
      ? 2
      : 1;

export const preparePreview = defineImportJob(
  { name: 'prepare-import', state: 'reading', slow: true },
  async (scope, row) => {
    const company = await getCompany(scope);
    const { sheets, records: found } = await readFiles(scope, row, company.ico);
    const records = await planRecords(scope, company, row.choices, found);
    await markKnownRecords(scope, records);
    const questions = {
      ...(await deductAdvances(scope, records, row.choices)),
      dateOrder:
        row.choices.dateOrder !== null ||
        found.some(one => one.problem?.code === 'table_ambiguous_date'),
      anyCompany: found.some(one => isOfAnother(one, company)),
      assumePaid: records.some(
        one => one.state === 'new' && one.kind !== 'customers' && !one.saysPaid,
      ),
    };
    const rows = records
      .sort((a, b) => turnOf(a) - turnOf(b))
      .map(({ state, kind, shown, remark, planned }, position) => ({
        state,
        kind,
        shown,
        remark,
        planned,
        position,
        importId: row.id,
        companyId: row.companyId,
      }));

    await scope.transact(async tx => {
      const unchanged = and(
        eq(imports.id, row.id),
        eq(imports.version, row.version),
        eq(imports.state, 'reading'),
      );
      const [still] = await tx
        .update(imports)
        .set({ state: 'preview', sheets, questions })
        .where(unchanged)
        .returning({ id: imports.id });
      if (still) await insertRows(tx, importRecords, rows);
    });
  },
);
