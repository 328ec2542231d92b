import { expenseProposal, type ExpenseProposal } from '@haler/contract/expenses';
import { warningText } from '@haler/contract/register';
import type { Receipt, ReceiptField } from '@haler/reading/receipt';
import { AppError, loadFile, requirePermission, type Scope } from '../../platform';
import { getCompany } from '../companies';
import { askRegister } from './ask-register';
import { fillGaps } from './fill-gaps';
import { findDuplicates, rememberedCategory } from './hints';
import { countReading, requireReadingLeft } from './quota';
import { readReceiptFile } from './reader/workers';

/** Failed readings are free, so they need a limit of their own. */
const READINGS_PER_MINUTE = 60;

const proposalFields = expenseProposal.shape.fields;

/** A file can hold anything. What the form would refuse is left out, and marked for the user. */
function acceptable(receipt: Receipt, fileId: string) {
  const given: Record<string, unknown> = {
    ...receipt,
    fileId,
    supplierName: receipt.supplierName ?? '',
    currency: receipt.currency ?? 'CZK',
    category: receipt.category ?? 'other',
    claimVat: !receipt.warnings.includes('notATaxDocument'),
  };
  const refused = proposalFields.safeParse(given).error?.issues.map(issue => issue.path[0]) ?? [];
  const kept = Object.entries(given).filter(([field]) => !refused.includes(field));
  const doubtable = expenseProposal.shape.doubtful.element.options;
  return {
    fields: proposalFields.parse({ date: null, totalGross: null, ...Object.fromEntries(kept) }),
    doubtful: doubtable.filter(
      (field: ReceiptField) => receipt.doubtful.includes(field) || refused.includes(field),
    ),
  };
}

/**
 * Reads a stored file into what the user is asked to confirm, and counts one reading if that works.
 * It saves no expense, and a temporary file stays temporary. Call it outside a transaction.
 */
export async function proposeExpense(scope: Scope, fileId: string): Promise<ExpenseProposal> {
  requirePermission(scope, 'write');
  await requireReadingLeft(scope, fileId);
  await scope.platform.limits.enforce({
    key: `reading:${scope.companyId}`,
    max: READINGS_PER_MINUTE,
    seconds: 60,
  });
  const { ico, dic, name } = await getCompany(scope);
  const buyer = { ico, dic, name };
  const paper = await readReceiptFile((await loadFile(scope, fileId)).bytes, {
    buyer,
    today: scope.today(),
  });
  const read = await fillGaps(scope.platform, paper.receipt, paper.text, buyer);
  const found = [read.totalGross, read.date, read.supplierIco ?? read.supplierDic].filter(
    one => one !== null,
  );
  if (found.length < 2 && read.doubtful.includes('totalGross'))
    throw new AppError('paper_unreadable');

  const { receipt, warnings } = await askRegister(scope, read);
  const { fields, doubtful } = acceptable(receipt, fileId);
  const proposal = {
    fields: { ...fields, category: (await rememberedCategory(scope, fields)) ?? fields.category },
    source: paper.source,
    doubtful,
    warnings: receipt.warnings,
    supplierWarnings: warnings.map(warning => warningText(warning, scope.actor.language).title),
    duplicates: await findDuplicates(scope, fields),
  };
  await countReading(scope, fileId);
  return proposal;
}
