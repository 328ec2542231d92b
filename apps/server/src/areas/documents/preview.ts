import { randomUUID } from 'node:crypto';
import {
  PROBLEM_TEXTS,
  TREATMENT_REASON_TEXTS,
  type DraftContent,
  type DraftPreview,
} from '@haler/contract/documents';
import { allowedTreatments, findProblems } from '@haler/core/documents';
import { emit, type Scope } from '../../platform';
import { customerReviewed } from './events';
import { lookUpRate } from './exchange-rate';
import { resolveDraft } from './resolve-draft';
import { watchTurnover } from './sums';

/** How a draft would be issued today. It may ask ČNB and the registers, so never inside a transaction. */
export async function previewDraft(
  scope: Scope,
  content: DraftContent,
  id: string = randomUUID(),
): Promise<DraftPreview> {
  const { language } = scope.actor;
  const rate = await lookUpRate(scope, content);
  const { frozen, choice, circumstances, customer } = await scope.transact(tx =>
    resolveDraft(scope, tx, id, content, rate),
  );
  const payerByLawFrom =
    frozen.treatment === 'nonPayer' ? (await watchTurnover(scope)).mustRegister?.payerFrom : null;
  const problems = findProblems(frozen, {
    ...circumstances,
    rateProvisional: rate?.provisional,
    payerByLawFrom,
  }).map(problem => ({ ...problem, text: PROBLEM_TEXTS[problem.code][language] }));
  const warnings = customer ? (await emit(scope, customerReviewed, customer)).flat() : [];
  const fixed = choice.reason === 'asOriginal' || content.type === 'paymentTax';
  return {
    frozen,
    review: {
      treatmentReason: TREATMENT_REASON_TEXTS[choice.reason][language],
      allowedTreatments: fixed ? [frozen.treatment] : allowedTreatments(frozen.seller.vatStatus),
      problems: [...problems, ...warnings],
      canIssue: !problems.some(problem => problem.blocks),
    },
  };
}
