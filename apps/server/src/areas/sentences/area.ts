import { sentenceRoutes } from '@haler/contract/sentences';
import { handle, type Area } from '../../platform';
import { draftFromSentence } from './draft-from-sentence';

export const sentencesArea: Area = {
  handlers: [handle(sentenceRoutes.draft, ({ scope, body }) => draftFromSentence(scope, body))],
};
