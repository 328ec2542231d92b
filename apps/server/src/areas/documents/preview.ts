import { randomUUID } from 'node:crypto';
import type { Customer } from '@haler/contract/customers';
import {
  PROBLEM_TEXTS,
  TREATMENT_REASON_TEXTS,
  type DraftContent,
  type DraftPreview,
  type DraftProblem,
} from '@haler/contract/documents';
import { warningText } from '@haler/contract/register';
import { allowedTreatments, findProblems } from '@haler/core/documents';
import type { Scope } from '../../platform';
import { customerWarnings } from '../register';
import { lookUpRate } from './exchange-rate';
import { resolveDraft } from './resolve-draft';
import { watchTurnover } from './sums';

async function registerProblems(scope: Scope, customer: Customer | null): Promise<DraftProblem[]> {
  return (customer ? await customerWarnings(scope, customer) : []).map(warning => {
    const { title, advice } = warningText(warning, scope.actor.language);
    return {
      code: `register.${warning.code}`,
      blocks: false,
      fix: 'editCustomer',
      text: `${title}. ${advice}`,
    };
  });
}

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
  const fixed = choice.reason === 'asOriginal' || content.type === 'paymentTax';
  return {
    frozen,
    review: {
      treatmentReason: TREATMENT_REASON_TEXTS[choice.reason][language],
      allowedTreatments: fixed ? [frozen.treatment] : allowedTreatments(frozen.seller.vatStatus),
      problems: [...problems, ...(await registerProblems(scope, customer))],
      canIssue: !problems.some(problem => problem.blocks),
    },
  };
}
