// A formal Czech reply (Tax Code § 70, Administrative Code § 37). It holds no fact that is not in
// the notes or the letter, and uses no past tense, which would need the writer's gender.
import { formatDay, formatMoney, plural, type Day } from '@haler/core';
import { gap } from '@haler/core/replies';
import type { Note } from './notes';
import type { TranslatedSentence } from './phrase-book';
import type { LetterReading } from './read-letter';

export interface ReplyFacts {
  writer: {
    name: string;
    ico: string;
    dic: string | null;
    address: string;
    city: string;
    boxId: string | null;
    isCompany: boolean;
  };
  recipient: { name: string; address: string | null };
  letter: Pick<LetterReading, 'kind' | 'reference' | 'fileMark' | 'written' | 'remedy'>;
  delivered: Day | null;
  today: Day;
}

/** Free text in Czech with its back-translation, where a model gave one. */
export type FreeText = ReadonlyMap<string, TranslatedSentence>;

const czechDay = (day: Day) => formatDay(day, 'cs').replace(/\u00a0/g, ' ');

function remedyOf({ kind, remedy }: ReplyFacts['letter']) {
  if (kind === 'court-payment-order')
    return ['odpor', 'proti platebnímu rozkazu', 'an objection to the payment order'] as const;
  if (kind === 'penalty-order' || remedy === 'odpor')
    return ['odpor', 'proti příkazu', 'an objection to the order'] as const;
  if (remedy === 'namitky')
    return ['námitky', 'proti písemnosti', 'objections to the document'] as const;
  if (remedy === 'odvolani' || kind === 'assessment')
    return ['odvolání', 'proti rozhodnutí', 'an appeal against the decision'] as const;
  return null;
}

function wordNote(note: Note, facts: ReplyFacts, freeText: FreeText): TranslatedSentence {
  const we = facts.writer.isCompany;
  const I = we ? 'We' : 'I';
  const say = (czech: string, english: string) => ({ czech, english });
  const { date, amount, days } = note;
  const until = date
    ? say(`do ${czechDay(date)}`, `until ${formatDay(date, 'en')}`)
    : say(`do ${gap('date')}`, 'until (date missing)');
  const sum = amount
    ? say(
        ` ${formatMoney(amount, 'CZK', 'cs', { short: true })}`,
        ` of ${formatMoney(amount, 'CZK', 'en', { short: true })}`,
      )
    : say('', '');
  const ask = we ? 'Žádáme' : 'Žádám';

  switch (note.answer) {
    case 'moreTime': {
      const length = days
        ? say(
            `o ${days} ${plural('cs', days, 'den', 'dny', 'dnů')}`,
            `by ${days} ${plural('en', days, 'day', 'days')}`,
          )
        : until;
      const end = days && date ? say(`, ${until.czech}`, `, ${until.english}`) : say('', '');
      return say(
        `${ask} o prodloužení stanovené lhůty ${length.czech}${end.czech}.`,
        `${I} ask you to extend the time limit ${length.english}${end.english}.`,
      );
    }
    case 'alreadyPaid':
      return say(
        `Částka${sum.czech} již byla uhrazena${date ? ` dne ${czechDay(date)}` : ''}. ${ask} o prověření evidence plateb.`,
        `The amount${sum.english} was already paid${date ? ` on ${formatDay(date, 'en')}` : ''}. ${I} ask you to check your payment records.`,
      );
    case 'attached': {
      const papers = note.papers.length > 0 ? note.papers : [['doklady', 'the documents'] as const];
      return say(
        `V příloze ${we ? 'zasíláme' : 'zasílám'} ${papers.map(one => one[0]).join(' a ')}.`,
        `${I} attach ${papers.map(one => one[1]).join(' and ')}.`,
      );
    }
    case 'payLater':
      return say(
        `${ask} o posečkání úhrady částky${sum.czech} ${until.czech}.`,
        `${I} ask you to defer payment of the amount${sum.english} ${until.english}.`,
      );
    case 'instalments':
      return say(
        `${ask} o rozložení úhrady částky${sum.czech} na splátky ve výši ${gap('amount and frequency of instalments')}.`,
        `${I} ask to pay the amount${sum.english} in instalments of (amount missing).`,
      );
    case 'objection': {
      const remedy = remedyOf(facts.letter);
      if (!remedy)
        return say(
          `S obsahem Vaší písemnosti ${we ? 'nesouhlasíme' : 'nesouhlasím'}.`,
          `${I} disagree with your letter.`,
        );
      const [name, against, english] = remedy;
      const reference = facts.letter.reference ?? gap('reference number');
      const outcome =
        name === 'odpor'
          ? say('', '')
          : say(
              ` a ${we ? 'navrhujeme' : 'navrhuji'} ${name === 'odvolání' ? 'jeho' : 'její'} zrušení`,
              ', and propose that it be cancelled',
            );
      return say(
        `${we ? 'Podáváme' : 'Podávám'} ${name} ${against} č. j. ${reference} v celém rozsahu${outcome.czech}.`,
        `${I} file ${english} ${reference} in its entirety${outcome.english}.`,
      );
    }
    case 'ill':
      return say('Důvodem je nemoc.', 'The reason is illness.');
    case 'abroad':
      return say('Důvodem je pobyt v zahraničí.', 'The reason is a stay abroad.');
    case 'awaitingDocuments':
      return say('Důvodem je čekání na podklady.', 'The reason is a wait for documents.');
    case null: {
      const { czech, english } = freeText.get(note.text) ?? {
        czech: gap(`in Czech: ${note.text}`),
        english: null,
      };
      return note.isReason
        ? { czech: `Důvod: ${czech}`, english: english && `Reason: ${english}` }
        : { czech, english };
    }
  }
}

function subjectOf(notes: readonly Note[], { letter }: ReplyFacts): string {
  const has = (answer: Note['answer']) => notes.some(note => note.answer === answer);
  const remedy = has('objection') ? remedyOf(letter) : null;
  const about = [
    letter.reference && `č. j. ${letter.reference}`,
    letter.written && `ze dne ${czechDay(letter.written)}`,
  ]
    .filter(Boolean)
    .join(' ');
  const titled = (title: string, link = ' ') => (about ? title + link + about : title);
  if (remedy)
    return titled(`${remedy[0].charAt(0).toUpperCase()}${remedy[0].slice(1)} ${remedy[1]}`);
  if (has('payLater') || has('instalments'))
    return titled('Žádost o posečkání úhrady', ' k písemnosti ');
  if (has('moreTime')) return titled('Žádost o prodloužení lhůty', ' k písemnosti ');
  return titled('Odpověď na Vaši písemnost');
}

/** An appeal, objections and a request to pay later are refused unless they give reasons. */
function lacksReasons(notes: readonly Note[], { letter }: ReplyFacts): boolean {
  const needs = notes.some(
    ({ answer }) =>
      answer === 'payLater' ||
      answer === 'instalments' ||
      (answer === 'objection' && remedyOf(letter)?.[0] !== 'odpor'),
  );
  return (
    needs &&
    !notes.some(
      ({ answer, isReason }) =>
        isReason || answer === null || ['ill', 'abroad', 'alreadyPaid'].includes(answer),
    )
  );
}

export function writeReply(notes: readonly Note[], facts: ReplyFacts, freeText: FreeText) {
  const { writer, recipient, letter, delivered, today } = facts;
  const points = notes.map(note => wordNote(note, facts, freeText));
  if (lacksReasons(notes, facts))
    points.push({
      czech: `Odůvodnění: ${gap('your reasons, in Czech')}`,
      english: 'Reasons: (missing)',
    });
  const subject = subjectOf(notes, facts);
  const received = delivered
    ? `, která ${writer.isCompany ? 'nám' : 'mi'} byla doručena dne ${czechDay(delivered)},`
    : '';
  const blocks = [
    [
      `${writer.name}, IČO ${writer.ico}${writer.dic ? `, DIČ ${writer.dic}` : ''}`,
      `se sídlem ${writer.address}`,
      writer.boxId && `ID datové schránky: ${writer.boxId}`,
    ],
    [recipient.name, recipient.address],
    [
      letter.reference && `Vaše č. j.: ${letter.reference}`,
      letter.fileMark && letter.fileMark !== letter.reference && `Sp. zn.: ${letter.fileMark}`,
      `${writer.city} ${czechDay(today)}`.trim(),
    ],
    [`Věc: ${subject}`],
    ['Vážená paní, vážený pane,'],
    [
      `k výše uvedené písemnosti${received} ${writer.isCompany ? 'sdělujeme' : 'sděluji'} následující:`,
    ],
    ...points.map(({ czech }, index) => [points.length > 1 ? `${index + 1}. ${czech}` : czech]),
    ['S pozdravem', writer.name],
  ];
  return {
    subject,
    points,
    text: blocks.map(lines => lines.filter(Boolean).join('\n')).join('\n\n'),
  };
}
