import type { UiLanguage } from '@haler/core';
import type { LanguageGuess } from './language';
import type { Match, Phrases, Span } from './phrases';
import { respell } from './respell';
import { tokenize, type Token } from './tokens';
import { guessLanguage } from './words';

/** Rules skip from many places, so a longer run would cost time with the square of its length. */
const LONGEST_RUN = 8;

function walk(
  from: number,
  lists: Phrases<unknown>[],
  step: (phrases: Phrases<unknown>, i: number) => number | undefined,
) {
  let place = from;
  for (let steps = 0; steps < LONGEST_RUN; steps++) {
    const next = lists.reduce<number | undefined>(
      (found, phrases) => found ?? step(phrases, place),
      undefined,
    );
    if (next === undefined) break;
    place = next;
  }
  return place;
}

/** A text being read. Each rule takes the tokens that it explains, and later rules see the rest. */
export class Scan {
  readonly tokens: Token[];
  /** Null when the words fit several languages. */
  readonly writtenIn: UiLanguage | null;
  readonly language: UiLanguage;
  private readonly taken: boolean[] = [];

  constructor(
    readonly text: string,
    likely: UiLanguage = 'en',
    guess: LanguageGuess = guessLanguage,
  ) {
    this.tokens = respell(tokenize(text));
    this.writtenIn = guess(this.tokens, likely);
    this.language = this.writtenIn ?? likely;
  }

  /** The token at `i`, unless a rule has taken it. */
  free(i: number): Token | undefined {
    return this.taken[i] ? undefined : this.tokens[i];
  }

  at<T>(phrases: Phrases<T>, i: number): Match<T> | null {
    return phrases.match(place => this.free(place)?.key ?? null, i, this.language);
  }

  /** The longest phrase that ends just before `end`. */
  before<T>(phrases: Phrases<T>, end: number): Match<T> | null {
    const keyAt = (i: number) => (i < end ? (this.free(i)?.key ?? null) : null);
    for (let start = Math.max(0, end - 5); start < end; start++) {
      const match = phrases.match(keyAt, start, this.language);
      if (match?.end === end) return match;
    }
    return null;
  }

  /** Everything that a rule matches, from left to right and without overlaps. */
  each<M extends Span>(rule: (i: number) => M | null): M[] {
    const found: M[] = [];
    for (let i = 0; i < this.tokens.length; i++) {
      const match = this.free(i) ? rule(i) : null;
      if (!match) continue;
      found.push(match);
      i = match.end - 1;
    }
    return found;
  }

  all<T>(phrases: Phrases<T>): Match<T>[] {
    return this.each(i => this.at(phrases, i));
  }

  first<T>(phrases: Phrases<T>): Match<T> | null {
    return this.all(phrases)[0] ?? null;
  }

  /** The position after a run of these phrases. */
  skip(start: number, ...lists: Phrases<unknown>[]): number {
    return walk(start, lists, (phrases, i) => this.at(phrases, i)?.end);
  }

  /** The position before a run of these phrases. */
  skipBack(end: number, ...lists: Phrases<unknown>[]): number {
    return walk(end, lists, (phrases, i) => this.before(phrases, i)?.start);
  }

  isSign(i: number, signs: string): boolean {
    const token = this.free(i);
    return token?.kind === 'sign' && signs.includes(token.key);
  }

  /** Whether no free word or number stands at `i`, so that a phrase ends there. */
  isBreak(i: number): boolean {
    return (this.free(i)?.kind ?? 'sign') === 'sign';
  }

  take<S extends Span | null>(span: S): S {
    if (span) for (let i = span.start; i < span.end; i++) this.taken[i] = true;
    return span;
  }

  /** A copy to try a rule on; with a span, everything outside it counts as taken. */
  fork(span: Span = { start: 0, end: this.tokens.length }): Scan {
    const taken = this.tokens.map((_, i) => this.taken[i] || i < span.start || i >= span.end);
    return Object.assign(Object.create(Scan.prototype) as Scan, this, { taken });
  }

  /** Takes every phrase of these lists, and gives those that were found. */
  takeAll<T>(...lists: Phrases<T>[]): Match<T>[] {
    const longest = (i: number) =>
      lists.flatMap(list => this.at(list, i) ?? []).sort((a, b) => b.end - a.end)[0] ?? null;
    return this.each(longest).map(match => this.take(match));
  }

  /** The span as it was written. */
  slice({ start, end }: Span): string {
    const written = this.text.slice(this.tokens[start]?.start, this.tokens[end - 1]?.end);
    return end > start ? written.replace(/\s+/g, ' ') : '';
  }

  /** Words and numbers that no rule has taken. */
  rest(): Token[] {
    return this.tokens.filter((token, i) => token.kind !== 'sign' && this.free(i));
  }
}
