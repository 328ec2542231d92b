import type { LetterDetail, LetterRow } from '@haler/contract/data-box';
import type { UiLanguage } from '@haler/core';
import { payByDay } from '@haler/core/deadlines';
import { deadlinesOf, explainLetter } from '@haler/reading/letter';
import { getTableColumns } from 'drizzle-orm';
import { pragueDay, type Scope } from '../../platform';
import { listReplies } from './view-reply';
import { letters, type Letter } from './tables';

const { originalText: _text, translation: _translation, ...columns } = getTableColumns(letters);
/** A letter without its long texts. */
export const LIGHT_COLUMNS = columns;
export type LightLetter = Omit<Letter, 'originalText' | 'translation'>;

/** With no day of delivery, periods are counted from arrival, the earliest that it can be. */
export function datesOf(letter: LightLetter) {
  const arrived = pragueDay(letter.receivedAt);
  const { deadlines, unsure } = deadlinesOf(letter.reading, {
    arrived,
    delivered: letter.deliveredAt ? pragueDay(letter.deliveredAt) : arrived,
  });
  const corrected = letter.correctedDeadline;
  const lacksDelivery = !letter.deliveredAt && deadlines.some(({ term }) => !('date' in term));
  return {
    deadlines,
    deadline: corrected ?? deadlines[0]?.date ?? null,
    deadlineUnsure: corrected === null && (unsure || lacksDelivery),
    /** Every day to watch: a correction replaces the leading one, and the later ones stay. */
    watched: [
      ...new Set(
        corrected
          ? [
              corrected,
              ...deadlines
                .map(one => one.date)
                .filter(date => date > corrected && date !== deadlines[0]?.date),
            ]
          : deadlines.map(one => one.date),
      ),
    ],
  };
}

export function toRow(letter: LightLetter, language: UiLanguage): LetterRow {
  const { id, sender, subject, state, content } = letter;
  const { deadline, deadlineUnsure } = datesOf(letter);
  const { summary } = explainLetter(letter.reading, language);
  return {
    id,
    sender,
    subject,
    state,
    content,
    summary,
    deadline,
    deadlineUnsure,
    receivedAt: letter.receivedAt.toISOString(),
  };
}

export const referenceOf = (letter: LightLetter) =>
  letter.senderReference ?? letter.reading.reference;

export async function toDetail(scope: Scope, letter: Letter): Promise<LetterDetail> {
  const { reading } = letter;
  const { language } = scope.actor;
  return {
    ...toRow(letter, language),
    version: letter.version,
    deliveredAt: letter.deliveredAt?.toISOString() ?? null,
    senderBox: letter.senderBox,
    kind: reading.kind,
    reference: referenceOf(letter),
    amount: reading.amount,
    amountUnsure: !reading.amountSure,
    action: explainLetter(reading, language).action,
    needsForm: reading.needsForm,
    deadlineCorrected: letter.correctedDeadline !== null,
    deadlines: datesOf(letter).deadlines.map(({ date, purpose, sentence }) => ({
      date,
      purpose,
      sentence,
      payBy: purpose.startsWith('pay') ? payByDay(date) : null,
    })),
    originalText: letter.originalText,
    files: [...letter.attachments, letter.original, letter.receipt].filter(file => file !== null),
    replies: await listReplies(scope, letter),
  };
}
