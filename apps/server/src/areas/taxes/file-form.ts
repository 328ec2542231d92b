import type { FormKey } from '@haler/contract/taxes';
import { TAX_FORMS, type TaxDate } from '@haler/core/taxes';
import { and, eq, isNull } from 'drizzle-orm';
import {
  AppError,
  audit,
  discardFile,
  found,
  loadFile,
  on,
  requireFeature,
  requirePermission,
  storeFile,
  type FileContent,
  type Scope,
} from '../../platform';
import { findDispatches, sendOnce } from '../data-box';
import { dispatchChanged } from '../data-box/events';
import { setMark } from './dates';
import { notReady, pdfFile, xmlFile } from './download';
import { DISPATCH_KEY, filingsOf } from './filings';
import type { FormContext } from './forms/draft';
import { openForm, prepareForm, type PreparedForm } from './forms/prepare';
import { recheckSoon } from './recheck';
import { taxFilings, type FilingRow } from './tables';
import { wordsIn } from './texts';

type Reviewed = FormKey & { fingerprint: string };

const alone = <T>(scope: Scope, work: () => Promise<T>) =>
  scope.platform.db.exclusively(`tax-filings:${scope.companyId}`, work);

function record(
  context: FormContext,
  prepared: PreparedForm,
  file: FileContent | null,
  recipientBox: string | null,
) {
  const { scope, form, period } = context;
  return scope.transact(async tx => {
    const values = {
      companyId: scope.companyId,
      form,
      period,
      recipientBox,
      sequence: prepared.nextSequence,
      kind: prepared.kind,
      date: scope.today(),
      figures: prepared.draft.figures,
      fileId: file && (await storeFile(scope, file)).id,
    };
    const row = found((await tx.insert(taxFilings).values(values).returning())[0]);
    await audit(scope, recipientBox ? 'taxFiling.prepared' : 'taxFiling.recorded', row.id, {
      form,
      period,
    });
    return row;
  });
}

/** An entry with money to pay stays open until the user says that it is paid too. */
async function afterFiling(scope: Scope, row: FilingRow, counts: boolean) {
  if (!counts || (row.figures.balance ?? 0) <= 0)
    await setMark(scope, { kind: row.form, period: row.period }, counts);
  if (counts)
    await scope.transact(tx =>
      tx.update(taxFilings).set({ outdated: false }).where(filingsOf(scope, row)),
    );
  await recheckSoon(scope, [row.period]);
}

const remove = (scope: Scope, row: FilingRow) =>
  scope.transact(async tx => {
    await tx.delete(taxFilings).where(eq(taxFilings.id, row.id));
    if (row.fileId) await discardFile(scope, row.fileId);
  });

async function send(scope: Scope, row: FilingRow) {
  const key = DISPATCH_KEY + row.id;
  try {
    const files = [await loadFile(scope, found(row.fileId))];
    await sendOnce(scope, key, {
      recipientBox: found(row.recipientBox),
      subject: wordsIn('cs').title(row.form, row.period),
      files,
    });
  } catch (error) {
    if ((await findDispatches(scope, [key])).size === 0) await remove(scope, row);
    throw error;
  }
}

export function fileForm(
  scope: Scope,
  request: Reviewed & { format: 'pdf' | 'xml' },
): Promise<void> {
  requirePermission(scope, 'manage');
  requireFeature(scope, 'filing');
  return alone(scope, async () => {
    const context = await openForm(scope, request);
    const prepared = await prepareForm(context);
    if (prepared.unsettled) return send(scope, prepared.unsettled);
    // A repeated call finds its own filing.
    if (!prepared.isNew) return;
    if (prepared.fingerprint !== request.fingerprint) throw new AppError('tax_form_changed');
    const { recipient } = prepared.draft;
    let file = await xmlFile(context, prepared);
    if (!file || !recipient) throw notReady(context, prepared);
    if (request.form === 'health' && request.format === 'pdf') {
      const czech = await openForm(scope, request, 'cs');
      file = await pdfFile(czech, await prepareForm(czech), { forOffice: true });
    }
    await send(scope, await record(context, prepared, file, recipient.box));
  });
}

async function recordOwn(context: FormContext, prepared: PreparedForm) {
  await afterFiling(
    context.scope,
    await record(context, prepared, await xmlFile(context, prepared), null),
    true,
  );
}

export function markFiled(scope: Scope, request: Reviewed): Promise<void> {
  requirePermission(scope, 'write');
  return alone(scope, async () => {
    const context = await openForm(scope, request);
    const prepared = await prepareForm(context);
    if (!prepared.isNew) return;
    if (prepared.fingerprint !== request.fingerprint) throw new AppError('tax_form_changed');
    if (!prepared.canMarkFiled) throw notReady(context, prepared);
    await recordOwn(context, prepared);
  });
}

export function forgetFiling(scope: Scope, filingId: string): Promise<void> {
  requirePermission(scope, 'write');
  return scope.transact(async tx => {
    const row = found(
      (
        await tx
          .select()
          .from(taxFilings)
          .where(and(eq(taxFilings.id, filingId), isNull(taxFilings.recipientBox)))
      )[0],
    );
    await remove(scope, row);
    await audit(scope, 'taxFiling.forgotten', row.id, { form: row.form, period: row.period });
    if (row.kind === 'regular') await setMark(scope, { kind: row.form, period: row.period }, false);
    await recheckSoon(scope, [row.period]);
  });
}

/** A form that is marked done was filed, so its figures are kept to notice a later change. */
export function markDate(
  scope: Scope,
  { kind, period, done }: Pick<TaxDate, 'kind' | 'period'> & { done: boolean },
): Promise<void> {
  requirePermission(scope, 'write');
  return alone(scope, async () => {
    const form = TAX_FORMS.find(one => one === kind);
    if (form && done) {
      const context = await openForm(scope, { form, period });
      const prepared = await prepareForm(context);
      if (!prepared.last && prepared.canMarkFiled) await recordOwn(context, prepared);
    }
    await setMark(scope, { kind, period }, done);
  });
}

export const followDispatch = on(dispatchChanged, async (scope, { key, dispatch }) => {
  if (!key.startsWith(DISPATCH_KEY) || dispatch.state === 'delivered') return;
  const [row] = await scope.transact(tx =>
    tx
      .select()
      .from(taxFilings)
      .where(eq(taxFilings.id, key.slice(DISPATCH_KEY.length))),
  );
  if (row) await afterFiling(scope, row, dispatch.state === 'sent');
});
