// Standard sentences and terms in English, for when no translation model is at hand.
import { formatDay, plural, type Day } from '@haler/core';
import type { Span, Term } from '@haler/core/deadlines';
import type { LetterReading } from './read-letter';
import type { Purpose } from './terms';
import { sentencesOf, tidy } from './text';

/** One sentence of the letter; `english` is null where we cannot render it. */
export interface TranslatedSentence {
  czech: string;
  english: string | null;
}

// Each pattern spans its whole sentence, so that no clause is dropped without a trace.
const SENTENCES: readonly [RegExp, string][] = [
  [/^vazen\w+ (?:pane|pani)(?:, vazen\w+ (?:pane|pani))?$/, 'Dear Sir or Madam,'],
  [/^s pozdravem$/, 'Yours faithfully'],
  [/^dekujeme za (?:spolupraci|pochopeni)$/, 'Thank you.'],
  [/^pouceni$/, 'Notice of your rights:'],
  [/^oduvodneni$/, 'Reasons:'],
  [/^takto$/, 'as follows:'],
  [/^podepsano elektronicky$/, '(signed electronically)'],
  [/^vyzva k odstraneni vad podani$/, 'Request to correct the defects of a filing'],
  [/^vyzva k odstraneni pochybnosti$/, 'Request to clear up doubts'],
  [/^vyzva k podani kontrolniho hlaseni$/, 'Request to file a VAT control statement'],
  [
    /^vyzva ke zmene, doplneni ci potvrzeni udaju(?: uvedenych v kontrolnim hlaseni)?$/,
    'Request to change, complete or confirm the data in a VAT control statement',
  ],
  [/^vyzva ke splneni vymahane povinnosti$/, 'Demand to meet the obligation being enforced'],
  [/^zadost o (?:poskytnuti )?soucinnosti?$/, 'Request for cooperation'],
  [
    /^platebni vymer na pokutu za opozdene tvrzeni dane$/,
    'Assessment of a fine for filing a tax return late',
  ],
  [/^vykaz nedoplatku$/, 'Statement of arrears'],
  [/^(?:elektronicky )?platebni rozkaz$/, 'Court payment order'],
  [/^vyrozumeni o (?:vysi )?nedoplatku$/, 'Notice of arrears'],
  [
    /^proti (?:teto vyzve|tomuto \w+) se nelze (?:samostatne )?odvolat$/,
    'You cannot appeal against this by itself.',
  ],
  [/^odvolani nema odkladny ucinek$/, 'An appeal does not postpone the obligation.'],
  [
    /^odvolani se podava u spravce dane, jehoz rozhodnuti je odvolanim napadeno, a nema odkladny ucinek$/,
    'An appeal is filed with the tax office that made the decision, and does not postpone the obligation.',
  ],
  [
    /^budou-li vady odstraneny ve stanovene lhute, hledi se na podani, jako by bylo ucineno radne a vcas$/,
    'If you correct the defects in time, the filing counts as made properly and on time.',
  ],
  [
    /^(?:v opacnem pripade|jinak) se podani (?:uplynutim (?:teto )?lhuty )?stava neucinnym$/,
    'Otherwise the filing has no effect.',
  ],
  [
    /^platebni rozkaz, proti nemuz nebyl podan odpor, ma ucinky pravomocneho rozsudku$/,
    'A payment order that is not objected to has the force of a final judgment.',
  ],
  [
    /^vcasnym odporem se (?:platebni rozkaz|prikaz) rusi(?: v plnem rozsahu)?$|^podanim odporu se (?:platebni rozkaz|prikaz) rusi$/,
    'An objection filed in time cancels the order.',
  ],
  [
    /^nebude-li povinnost splnena dobrovolne, lze navrhnout vykon rozhodnuti(?: nebo exekuci)?$/,
    'If you do not comply, enforcement may be sought.',
  ],
  [
    /^pokud jste jiz [\w ]{3,30}, povazujte tuto vyzvu za bezpredmetnou$/,
    'If you have already done so, ignore this request.',
  ],
  [/^toto sdeleni ma pouze informativni charakter$/, 'This notice is for information only.'],
  [
    /^toto sdeleni ma pouze informativni charakter, neni rozhodnutim a neni treba na ne odpovidat$/,
    'This notice is for information only, is not a decision, and needs no answer.',
  ],
  [
    /^pri odpovedi (?:vzdy )?uvadejte nas\w+ (?:spisovou znacku|cislo jednaci)$/,
    'Quote our reference in your answer.',
  ],
];

// prettier-ignore
const GLOSSARY: readonly [RegExp, czech: string, english: string][] = [
  [/spravc\w+ dane/, 'správce daně', 'the tax office'],
  [/danov\w+ subjekt/, 'daňový subjekt', 'the taxpayer (you)'],
  [/\bvyzv[aeuy]\b/, 'výzva', 'a formal request'],
  [/\blhut/, 'lhůta', 'time limit'],
  [/doruceni/, 'doručení', 'legal delivery'],
  [/dodani/, 'dodání', 'arrival in the data box'],
  [/\bpodani/, 'podání', 'a filing'],
  [/priznani/, 'přiznání', 'tax return'],
  [/kontrolni\w* hlaseni/, 'kontrolní hlášení', 'VAT control statement'],
  [/prehled\w* o prijmech/, 'přehled o příjmech a výdajích', 'yearly report of income and expenses'],
  [/zdanovaci\w* obdobi/, 'zdaňovací období', 'tax period'],
  [/platebni\w* vymer/, 'platební výměr', 'assessment'],
  [/nedoplat/, 'nedoplatek', 'arrears'],
  [/preplat/, 'přeplatek', 'overpayment'],
  [/pojistn/, 'pojistné', 'insurance premium'],
  [/pokut/, 'pokuta', 'fine'],
  [/penale/, 'penále', 'penalty'],
  [/urok\w* z prodleni/, 'úrok z prodlení', 'late-payment interest'],
  [/splatn/, 'splatnost', 'when payment is due'],
  [/variabilni\w* symbol/, 'variabilní symbol', 'payment reference'],
  [/odvola[nt]/, 'odvolání', 'appeal'],
  [/\bodpor(?:u|em)?\b/, 'odpor', 'an objection that cancels the order'],
  [/namitk/, 'námitky', 'objections'],
  [/odkladn\w+ ucin/, 'odkladný účinek', 'postponing effect'],
  [/pravni moc/, 'právní moc', 'the decision becoming final'],
  [/zalovan/, 'žalovaný', 'defendant'],
  [/zalob(?:c|kyn)/, 'žalobce', 'claimant'],
  [/prislusenstvi/, 'příslušenství', 'interest and costs'],
  [/naklad\w+ rizeni/, 'náklady řízení', 'costs of the proceedings'],
  [/exekutor/, 'exekutor', 'bailiff'],
  [/soucinnost/, 'součinnost', 'cooperation'],
  [/prestup/, 'přestupek', 'offence'],
  [/provozovatel/, 'provozovatel vozidla', 'registered keeper of a vehicle'],
  [/zivnostensk\w+ opravneni/, 'živnostenské oprávnění', 'trade licence'],
  [/\bsidl[ao]\b/, 'sídlo', 'registered address'],
];

const UNITS: Record<Span['unit'], string> = {
  days: 'day',
  workingDays: 'working day',
  weeks: 'week',
  months: 'month',
};
const DUTIES: Record<Purpose, string> = {
  pay: 'Pay',
  object: 'You may object or appeal',
  payOrObject: 'Pay or object',
  appear: 'Attend',
  act: 'Do what is asked',
};

const dayText = (day: Day) => formatDay(day, 'en');

function termText(term: Term, purpose: Purpose): string {
  if ('date' in term) return `${purpose === 'appear' ? 'on' : 'by'} ${dayText(term.date)}`;
  const { count, from } = term;
  const start =
    from === 'delivery'
      ? 'legal delivery'
      : from === 'arrival'
        ? 'arrival in the data box'
        : 'date' in from
          ? dayText(from.date)
          : 'the end of the period for objecting';
  return `within ${count} ${plural('en', count, UNITS[term.unit], `${UNITS[term.unit]}s`)} of ${start}`;
}

/** A partial rendering. "[…]" marks a sentence of which only the time limit is given. */
export function renderFromPhraseBook(text: string, { terms }: Pick<LetterReading, 'terms'>) {
  const passages = sentencesOf(tidy(text));
  const sentences = passages.map(({ text: czech, plain }): TranslatedSentence => {
    const bare = plain
      .replace(/^pouceni: (?=.)| ?\(§[^)]{0,80}\)/g, '')
      .replace(/^\(|[.,:)]{1,3}$/g, '');
    const standard = SENTENCES.find(([pattern]) => pattern.test(bare))?.[1];
    const limits = terms
      .filter(one => one.sentence === czech)
      .map(({ term, purpose }) => `${DUTIES[purpose]} […] ${termText(term, purpose)}.`);
    return { czech, english: standard ?? (limits.join(' ') || null) };
  });
  const whole = passages.map(one => one.plain).join(' ');
  const glossary = GLOSSARY.filter(([pattern]) => pattern.test(whole)).map(
    ([, czech, english]) => ({ czech, english }),
  );
  return { sentences, glossary };
}
