import type { Body } from '@haler/contract';
import type { dataBoxRoutes } from '@haler/contract/data-box';
import { addressLines } from '@haler/core';
import { readNotes, writeReply, type Note, type TranslatedSentence } from '@haler/reading/letter';
import { inArray } from 'drizzle-orm';
import { found, pragueDay, type Scope } from '../../platform';
import { getCompany } from '../companies';
import { findBox } from './settings';
import { getLetterRow } from './store-letter';
import { replies } from './tables';
import { findTranslator } from './translation/translator';
import { referenceOf } from './view-letter';
import { holdingReplies, listReplies, toReply } from './view-reply';

// The app waits 30 s. What is not translated by then stays as a gap.
const TRANSLATING_MS = 18_000;

async function translateFreeText(scope: Scope, notes: readonly Note[]) {
  const translated = new Map<string, TranslatedSentence>();
  const [toCzech, toEnglish] = [
    findTranslator(scope.platform, 'en-cs'),
    findTranslator(scope.platform, 'cs-en'),
  ];
  if (!toCzech || !toEnglish) return translated;
  const signal = AbortSignal.timeout(TRANSLATING_MS);
  const work = async () => {
    // The models know English and Czech only.
    for (const { text } of notes.filter(
      note => note.answer === null && !/[\p{Script=Cyrillic}]/u.test(note.text),
    )) {
      const czech = signal.aborted ? null : await toCzech(`${text}.`);
      const english = czech && (await toEnglish(czech));
      // The user cannot check Czech that comes with no back-translation.
      if (czech && english) translated.set(text, { czech, english });
    }
  };
  const timeUp = new Promise(resolve => signal.addEventListener('abort', resolve));
  await Promise.race([
    work().catch(err => scope.platform.log.warn({ err }, 'translating notes failed')),
    timeUp,
  ]);
  return new Map(translated);
}

export async function draftReply(
  scope: Scope,
  letterId: string,
  { id, notesEn }: Body<typeof dataBoxRoutes.draftReply>,
) {
  const letter = await getLetterRow(scope, letterId);
  const company = await getCompany(scope);
  const notes = readNotes(notesEn, scope.today());
  const freeText = await translateFreeText(scope, notes);
  const facts = {
    writer: {
      name: company.name,
      ico: company.ico,
      dic: company.ownDic ?? company.dic,
      address: addressLines(company.address).join(', '),
      city: company.address.city,
      boxId: (await findBox(scope))?.connection?.boxId ?? null,
      isCompany: company.taxRegime === 'company',
    },
    recipient: { name: letter.sender, address: letter.senderAddress?.replace(/, CZ$/, '') ?? null },
    letter: {
      ...letter.reading,
      reference: referenceOf(letter),
      fileMark: letter.senderFileMark ?? letter.reading.fileMark,
    },
    delivered: letter.deliveredAt && pragueDay(letter.deliveredAt),
    today: scope.today(),
  };
  const { text, points } = writeReply(notes, facts, freeText);

  return holdingReplies(scope, () =>
    scope.transact(async tx => {
      const earlier = await listReplies(scope, letter);
      const repeated = earlier.find(reply => reply.id === id);
      if (repeated) return repeated;
      const unsent = earlier.filter(reply => !reply.dispatch);
      await tx.delete(replies).where(
        inArray(
          replies.id,
          unsent.map(reply => reply.id),
        ),
      );
      const values = {
        id,
        letterId,
        notesEn,
        points,
        companyId: scope.companyId,
        draftCs: text,
        machineTranslated: freeText.size > 0,
        asksForTime: notes.some(note => note.answer === 'moreTime'),
        attachments: unsent[0]?.attachments ?? [],
      };
      return toReply(found((await tx.insert(replies).values(values).returning())[0]), letter, null);
    }),
  );
}
