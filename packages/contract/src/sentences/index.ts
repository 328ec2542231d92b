import * as z from 'zod';
import { customer } from '../customers';
import { documentDetail } from '../documents';
import { id, requiredText } from '../fields';
import { registerHit } from '../register';
import { COMPANY, route } from '../route';

export const MAX_SENTENCE = 2000;

/**
 * The saved draft. Its `origin` keeps the sentence, whether it was understood, the doubtful
 * fields and the repetition that it asked for.
 */
const sentenceDraft = documentDetail.extend({
  /** Saved customers that may be meant, while the draft has none. */
  candidates: z.array(customer),
  /** What the business register has under a name that is not saved. */
  registerMatches: z.array(registerHit),
});
export type SentenceDraft = z.infer<typeof sentenceDraft>;

export const sentenceRoutes = {
  draft: route({
    method: 'POST',
    path: `${COMPANY}/documents/from-sentence`,
    summary: 'Save a draft from one sentence; one that is not understood gives an empty draft',
    access: 'write',
    /** `id` is the draft's, so that the call can be repeated. */
    body: z.object({ id: id.optional(), text: requiredText(MAX_SENTENCE) }),
    response: sentenceDraft,
  }),
};
