import type { SentenceDraft } from '@haler/contract/sentences';
import { readSentence, type SentenceContext, type SentenceReading } from '@haler/reading/sentence';
import { requirePermission, type Scope } from '../../platform';
import { getCustomers } from '../customers';
import { getDocument } from '../documents';
import { loadDirectory } from './directory';
import { fillGaps } from './fill-gaps';
import { findRegisterMatches, withRegistered } from './register-customer';
import { saveReading } from './save-reading';

interface Read {
  id?: string;
  sentence: string;
  reading: SentenceReading;
  context: SentenceContext;
}

/** Completes a reading from the model and the register, and saves it. Never inside a transaction. */
export async function draftFromReading(scope: Scope, { id, sentence, reading, context }: Read) {
  requirePermission(scope, 'write');
  const filled = await fillGaps(scope.platform, sentence, reading, context);
  const customer = filled.understood
    ? await withRegistered(scope, filled.customer)
    : filled.customer;
  const draft = await saveReading(scope, { id, sentence, reading: { ...filled, customer } });
  return getDocument(scope, draft.id);
}

export async function draftFromSentence(
  scope: Scope,
  { id, text }: { id?: string; text: string },
): Promise<SentenceDraft> {
  const context = {
    today: scope.today(),
    directory: await loadDirectory(scope),
    language: scope.actor.language,
  };
  const draft = await draftFromReading(scope, {
    id,
    sentence: text,
    reading: readSentence(text, context),
    context,
  });
  const wanted = draft.customerId ? null : draft.origin;
  return {
    ...draft,
    candidates: await getCustomers(scope, wanted?.customerCandidates ?? []),
    registerMatches: await findRegisterMatches(scope, wanted),
  };
}
