import { UI_LANGUAGES, type Translated, type UiLanguage } from '@haler/core';
import { wordKey } from './tokens';

/** Tokens `start` up to, but not including, `end`. */
export interface Span {
  start: number;
  end: number;
}
export interface Match<T> extends Span {
  value: T;
}

interface Node<T> {
  words: Map<string, Node<T>>;
  stems: Map<string, Node<T>>;
  meanings: { value: T; only: UiLanguage | null }[];
}
const newNode = <T>(): Node<T> => ({ words: new Map(), stems: new Map(), meanings: [] });

/**
 * Phrases with their meanings, as a tree of words. A list is written "due, pay* by|until, to? pay":
 * commas part phrases, `|` parts a word's alternatives, `*` allows any ending, `?` makes a word
 * optional, and a leading `!` keeps a phrase to its own language ("a" is an article in English and
 * "and" in Czech).
 */
export class Phrases<T> {
  private readonly root = newNode<T>();

  add(list: string, value: T, language: UiLanguage) {
    for (const phrase of list.split(',').map(one => one.trim())) {
      const slots = phrase
        .replace(/^!|(?<=\|)\s+/g, '')
        .split(/\s+/)
        .filter(Boolean);
      const only = phrase.startsWith('!') ? language : null;
      for (const node of slots.reduce((from, slot) => this.grow(from, slot), [this.root])) {
        if (node !== this.root) node.meanings.push({ value, only });
      }
    }
  }

  private grow(from: Node<T>[], slot: string): Node<T>[] {
    const optional = slot.length > 1 && slot.endsWith('?');
    const words = (optional ? slot.slice(0, -1) : slot).split('|');
    const grown = from.flatMap(node =>
      words.map(word => {
        const isStem = word.length > 1 && word.endsWith('*');
        const key = /\p{L}/u.test(word) ? wordKey(isStem ? word.slice(0, -1) : word) : word;
        const branches = isStem ? node.stems : node.words;
        const child = branches.get(key) ?? newNode<T>();
        branches.set(key, child);
        return child;
      }),
    );
    return [...new Set(optional ? [...from, ...grown] : grown)];
  }

  /** The longest phrase from `start`; of equally long ones, whole words beat stems. */
  match(keyAt: (i: number) => string | null, start: number, language: UiLanguage): Match<T> | null {
    let best: Match<T> | null = null;
    let nodes = [this.root];
    for (let i = start; nodes.length > 0; i++) {
      const key = keyAt(i);
      if (key === null) break;
      nodes =
        nodes.length === 1 && nodes[0]
          ? children(nodes[0], key)
          : nodes.flatMap(node => children(node, key));
      if (nodes.length === 0) break;
      const meaning = nodes
        .flatMap(node => node.meanings)
        .find(({ only }) => only === null || only === language);
      if (meaning) best = { start, end: i + 1, value: meaning.value };
    }
    return best;
  }
}

function children<T>(node: Node<T>, key: string): Node<T>[] {
  const whole = node.words.get(key);
  const found = whole ? [whole] : [];
  for (let length = node.stems.size > 0 ? Math.min(key.length, 16) : 0; length > 1; length--) {
    const stem = node.stems.get(key.slice(0, length));
    if (stem) found.push(stem);
  }
  return found;
}

/** One language's words: each section is a list, or lists by meaning. */
export type WordLists = Record<string, string | Record<string, string>>;
export type Vocabulary<W extends WordLists> = {
  [S in keyof W]: Phrases<W[S] extends string ? true : `${Exclude<keyof W[S], symbol>}`>;
};

/** Joins the four languages section by section, because people mix them in one sentence. */
export function compile<W extends WordLists>(languages: Translated<W>): Vocabulary<W> {
  const sections: Record<string, Phrases<string | true>> = {};
  for (const language of UI_LANGUAGES) {
    for (const [name, lists] of Object.entries(languages[language])) {
      const phrases = (sections[name] ??= new Phrases());
      if (typeof lists === 'string') phrases.add(lists, true, language);
      else for (const [value, list] of Object.entries(lists)) phrases.add(list, value, language);
    }
  }
  return sections as Vocabulary<W>;
}
