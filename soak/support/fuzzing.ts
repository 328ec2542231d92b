import fc from 'fast-check';

// Pieces that parsers trip over, beside the words of the sample itself.
// prettier-ignore
const AWKWARD = [
  '', ' ', '\n', '\r', '\t', '\0', '\ud800', '\u202e', '\u0301', 'İ', 'ß', 'ﬃ', '½', '٣', '😀', '-', '+', '.', ',', ';',
  ':', '/', '%', '"', '<', '>', '&', '*', '0', '-0', '0,00', '1e309', 'NaN', '99999999999999999', '9'.repeat(400),
  '0.000000001', '999999999999,99', '31.2.2027', '0000-00-00', '9999-12-31', '1.1.0001', '__proto__', 'constructor',
  'toString',
];

const piecesOf = (text: string) => text.match(/[\p{L}]+|\d+(?:[.,-]\d+)*|[^]/gu) ?? [];

/** A sample with a few of its words, figures or signs replaced, added, dropped or cut off. */
export function mutations(samples: readonly string[]): fc.Arbitrary<string> {
  const place = fc.noBias(fc.nat());
  const piece = fc.oneof(
    fc.constantFrom(...AWKWARD),
    fc.constantFrom(...samples.flatMap(piecesOf)),
  );
  const how = fc.constantFrom('replace', 'figure', 'figure', 'add', 'add', 'drop', 'cut');
  const edits = fc.array(fc.tuple(how, place, piece), { minLength: 1, maxLength: 4 });
  return fc.tuple(fc.constantFrom(...samples), edits).map(([sample, changes]) => {
    const pieces = piecesOf(sample);
    for (const [edit, where, text] of changes) {
      const at = where % (pieces.length || 1);
      const figures = pieces.flatMap((one, index) => (/^\d/.test(one) ? index : []));
      if (edit === 'figure') pieces[figures[where % figures.length] ?? at] = text;
      else if (edit === 'cut') pieces.splice(at, where % 40);
      else pieces.splice(at, edit === 'add' ? 0 : 1, edit === 'drop' ? '' : text);
    }
    return pieces.join('');
  });
}

/** A sample with a few bytes overwritten, and perhaps its end lost. */
export const damagedBytes = (samples: readonly Uint8Array[]): fc.Arbitrary<Uint8Array> =>
  fc
    .tuple(
      fc.constantFrom(...samples),
      fc.array(fc.tuple(fc.noBias(fc.nat()), fc.noBias(fc.nat(255))), { maxLength: 4 }),
      fc.option(fc.noBias(fc.nat()), { freq: 2 }),
    )
    .map(([sample, changes, end]) => {
      const bytes = Uint8Array.from(sample);
      for (const [where, value] of changes) bytes[where % bytes.length] = value;
      return end === null ? bytes : bytes.subarray(0, end % bytes.length);
    });

const RUNS = [
  ' ',
  '\n',
  '1',
  'a',
  'A ',
  '1 ',
  '1.',
  '1,',
  '-',
  '. ',
  '> ',
  '"',
  ':',
  ';',
  '<a>',
  'a\n',
];

export interface Repetition {
  unit: string;
  before: string;
  after: string;
}

/** A place in a sample, and a sign or some of its own words to repeat there. */
export const repetitions = (samples: readonly string[]): fc.Arbitrary<Repetition> =>
  fc
    .tuple(
      fc.constantFrom(...samples),
      fc.noBias(fc.nat()),
      fc.oneof(fc.constantFrom(...RUNS), fc.constantFrom(1, 2, 4, 12, 60)),
    )
    .map(([sample, where, run]) => {
      const pieces = piecesOf(sample);
      const at = where % pieces.length;
      const unit = typeof run === 'string' ? run : pieces.slice(at, at + run).join('');
      return { unit, before: pieces.slice(0, at).join(''), after: pieces.slice(at).join('') };
    });

export const stretch = ({ unit, before, after }: Repetition, length: number) =>
  before + unit.repeat(Math.ceil(length / unit.length)) + after;

/** Processor time, which a busy machine does not stretch as it does the clock's. */
export async function cpuMs(work: () => unknown): Promise<number> {
  const start = process.cpuUsage();
  await work();
  const { user, system } = process.cpuUsage(start);
  return (user + system) / 1000;
}
