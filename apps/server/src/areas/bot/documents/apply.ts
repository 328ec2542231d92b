import type { DraftContent, DraftOrigin } from '@haler/contract/documents';
import type { Day, UiLanguage } from '@haler/core';
import { STANDARD_VAT_RATE } from '@haler/core/documents';
import type { Correction, LineEdit } from '@haler/reading/chat';
import { dueFields, lineText, toLine, unitName, withAgreeingUnit } from '../../sentences';

export interface Draft {
  content: DraftContent;
  origin: DraftOrigin;
}

/** Edits name lines by their place in the summary, so removals come last. */
function editLines(
  before: DraftContent['lines'],
  edits: readonly LineEdit[],
  language: UiLanguage,
) {
  const lines = before.map((line, i) =>
    edits.reduce((edited, edit) => {
      if (edit.op !== 'set' || edit.index !== i) return edited;
      const { text, unit, ...figures } = edit.values;
      return {
        ...edited,
        ...figures,
        ...(text && { text: lineText(text) }),
        ...(unit && { unit: unitName(unit, language) }),
      };
    }, line),
  );
  const rate = before.at(-1)?.vatRate ?? STANDARD_VAT_RATE;
  return [
    ...lines.filter((_, i) => !edits.some(edit => edit.op === 'remove' && edit.index === i)),
    ...edits.flatMap(edit => (edit.op === 'add' ? [toLine(edit.line, language, rate)] : [])),
  ];
}

/** The draft with a correction applied. What the user has now said is no longer in doubt. */
export function corrected(
  { content, origin }: Draft,
  change: Partial<Correction>,
  today: Day,
  language: UiLanguage,
): Draft {
  const { customer, edits = [], vatRate = null, discountPercent } = change;
  const issueDate = change.issueDate ?? content.issueDate;
  const rate =
    vatRate ??
    (change.priceMode && content.lines.every(line => line.vatRate === 0)
      ? STANDARD_VAT_RATE
      : null);
  const lines = editLines(content.lines, edits, language).map(line => ({
    ...withAgreeingUnit(line),
    vatRate: rate ?? line.vatRate,
    ...(discountPercent && { discountPercent: discountPercent === '0' ? null : discountPercent }),
  }));
  const type = change.type ?? content.type;
  const currency = change.currency ?? content.currency;
  const settled: Record<string, unknown> = {
    ...change,
    lines: edits.length > 0 || null,
    vat: change.priceMode ?? vatRate,
  };
  const doubtful = origin.doubtful.filter(field => settled[field] == null);
  if (customer?.doubtful) doubtful.push('customer');
  const awaitsPrice =
    lines.some(line => line.unitPrice === 0) &&
    (origin.doubtful.includes('lines') || edits.some(edit => edit.op === 'add'));
  if (awaitsPrice || edits.some(edit => edit.guessed)) doubtful.push('lines');
  return {
    content: {
      ...content,
      type,
      currency,
      issueDate,
      lines,
      priceMode: change.priceMode ?? content.priceMode,
      variableSymbol: change.variableSymbol ?? content.variableSymbol,
      language: change.language ?? content.language,
      taxableDate: change.taxableDate ?? content.taxableDate,
      ...(change.dueDate && dueFields(change.dueDate, issueDate ?? today, false)),
      ...(customer && { customerId: customer.id }),
      ...(currency !== content.currency && { fxRate: null, accountId: null }),
      // Ties to other documents hold only for the same type and customer.
      ...((type !== content.type || (customer && content.customerId)) && {
        relatedDocId: null,
        advanceIds: [],
      }),
    },
    origin: {
      ...origin,
      doubtful: [...new Set(doubtful)],
      recurring: change.recurring ?? origin.recurring,
      ...(customer && {
        customerName: customer.name?.slice(0, 200) ?? null,
        customerIco: customer.ico,
        customerCandidates: customer.candidates,
      }),
    },
  };
}
