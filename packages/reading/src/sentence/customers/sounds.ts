// Names are compared by sound, so that "Дворжаку", "Dvorakovi" and "Dvořák" meet.

const CYRILLIC = 'абвгґдеєжзиіклмнопрстуфхцчшщыэ';
const LATIN = 'abvggdeezziiklmnoprstufhccssie';
const OTHERS: Record<string, string> = { ю: 'iu', я: 'ia', ь: '', ъ: '' };

/** Spellings that sound alike, or that people swap when they change alphabets. */
const ALIKE: [RegExp, string][] = [
  [/igh/g, 'ai'],
  [/sch|sh/g, 's'],
  [/zh/g, 'z'],
  [/rz/g, 'r'],
  [/[kc]h|g/g, 'h'],
  [/ph/g, 'f'],
  [/th/g, 't'],
  [/x/g, 'ks'],
  [/[cq]/g, 'k'],
  [/w/g, 'v'],
  [/[yj]/g, 'i'],
  [/([aou])e(?=.)/g, '$1'],
  [/(?<=.)i([ua])(?=.)/g, '$1'],
  [/^ie/, 'e'],
  [/(\D)\1+/g, '$1'],
];

export const isCyrillic = (key: string) => /[а-яієґ]/.test(key);

/** `key` is a folded word in either alphabet. */
export function soundOf(key: string): string {
  const latin = key.replace(
    /[а-яієґ]/g,
    letter => OTHERS[letter] ?? LATIN.charAt(CYRILLIC.indexOf(letter)),
  );
  return ALIKE.reduce((sound, [spelling, plain]) => sound.replace(spelling, plain), latin);
}

/** A name spelt the English way also sounds as its own language has it: Shevchuk, Шевчук. */
export const soundsOf = (key: string) => [
  ...new Set([soundOf(key), soundOf(key.replace(/shch/g, 's').replace(/t?ch|t[sz]|cz/g, 'c'))]),
];

/** Consonants alone, since another alphabet spells English and German vowels by ear. */
export const skeletonOf = (sound: string) =>
  (sound.charAt(0).replace(/[aeiou]/, 'a') + sound.slice(1).replace(/[aeiouh]/g, ''))
    .replace(/z/g, 's')
    .replace(/(.)\1+/g, '$1');

const CASE_ENDINGS = `a e i o u y s ou em ovi ovy um ym ych eho emu im iho imu ho mu ech ach ami
  а е и і о у ы ю я ь ом ем ои еи ою ею ові еві ого ому ему іи ии ыи оі ую ая ое ым им ам ах`.split(
  /\s+/,
);

/** What a declined word may be without its ending. */
export function stemsOf(key: string): string[] {
  return (
    CASE_ENDINGS.filter(ending => key.endsWith(ending) && key.length - ending.length >= 2)
      .map(ending => key.slice(0, -ending.length))
      // "Novákovi" is Mr Novák, never Mrs Nováková.
      .filter(stem => !(stem.endsWith('ov') && key.endsWith('ovi')))
      .map(soundOf)
  );
}

/** Endings of a surname, each with those that only the other sex's form of it takes. */
const OTHER_SEX: [name: RegExp, typed: RegExp][] = [
  [/[^aeiou]y$/, /(a|e|ou|ои|іи|ая|ую)$/],
  [/(ov|ev|ов|ев)$/, /(ova|eva|ove|ovou|ои|іи)$/],
  [/a$/, /(eho|emu|ym|ому|ого)$/],
];

/** "Paní Černé" is not Mr Černý. */
export const isOtherSex = (typed: string, name: string) =>
  OTHER_SEX.some(([ending, other]) => ending.test(name) && other.test(typed));

/** The stems that a name's word takes when declined: Pavel, Pavla; Olga, Olze. */
export function nameStemsOf(sound: string): string[] {
  const stem = sound.replace(/(?<=..)[aeiou]+$/, '');
  const fleeting = stem.replace(/(?<=..)[eo]([klnst])$/, '$1').replace(/(.)\1$/, '$1');
  return [
    ...new Set([
      sound,
      stem,
      sound.replace(/(?<=..)[aeiou]$/, ''),
      fleeting,
      stem.replace(/h$/, 'z'),
    ]),
  ];
}
