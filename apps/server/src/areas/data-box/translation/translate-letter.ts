import type { LetterTranslation } from '@haler/contract/data-box';
import { renderFromPhraseBook, type TranslatedSentence } from '@haler/reading/letter';
import { HOUR_MS, defineJob, systemScope, type Scope } from '../../../platform';
import { getLetterRow, saveLetter } from '../store-letter';
import { canTranslate, findTranslator, provideModel } from './translator';

/** A model that fails on this many first sentences is taken to be down. */
const TRIAL = 3;
const RETRY_MS = HOUR_MS;
/** Some 25 pages; later sentences are shown in Czech. */
const MOST_SENTENCES = 600;

async function translate(scope: Scope, letterId: string): Promise<TranslatedSentence[]> {
  const { platform } = scope;
  await provideModel(platform, 'cs-en');
  const toEnglish = findTranslator(platform, 'cs-en');
  if (!toEnglish) throw new Error('No translation model is at hand');
  const letter = await getLetterRow(scope, letterId);
  const sentences: TranslatedSentence[] = [];
  let failures = 0;
  for (const { czech, english } of renderFromPhraseBook(letter.originalText, letter.reading)
    .sentences) {
    const translated = sentences.length < MOST_SENTENCES ? await toEnglish(czech) : null;
    sentences.push({ czech, english: translated ?? english });
    if (translated === null && sentences.length <= TRIAL && ++failures === TRIAL)
      throw new Error('The model translates nothing');
  }
  return sentences;
}

export const translateLetter = defineJob<{ companyId: string; letterId: string }>({
  name: 'translate-letter',
  slow: true,
  retries: 0,
  async run(platform, { companyId, letterId }) {
    const scope = await systemScope(platform, companyId);
    try {
      await saveLetter(scope, letterId, { translation: await translate(scope, letterId) });
      // A reply is likely to follow, and drafting it cannot wait for a download.
      await provideModel(platform, 'en-cs');
    } catch (err) {
      platform.log.warn({ err }, 'translation failed');
      await saveLetter(scope, letterId, { translationFailed: true });
    }
  },
});

/** A letter is translated when somebody first asks. Until then, the phrase book answers. */
export const getTranslation = (scope: Scope, letterId: string) =>
  scope.transact(async (): Promise<LetterTranslation> => {
    const { platform, companyId } = scope;
    const letter = await getLetterRow(scope, letterId);
    const { sentences, glossary } = renderFromPhraseBook(letter.originalText, letter.reading);
    if (letter.translation)
      return { source: 'machine', working: false, sentences: letter.translation, glossary };

    const now = platform.clock.now();
    const isAsked =
      letter.translationAskedAt !== null &&
      now.getTime() - letter.translationAskedAt.getTime() < RETRY_MS;
    const starts = !isAsked && sentences.length > 0 && canTranslate(platform, 'cs-en');
    if (starts) {
      await saveLetter(scope, letterId, { translationAskedAt: now, translationFailed: false });
      await platform.jobs.enqueue(translateLetter, { companyId, letterId });
    }
    return {
      source: 'phraseBook',
      working: starts || (isAsked && !letter.translationFailed),
      sentences,
      glossary,
    };
  });
