import { isTypoOf } from '../spelling';
import { tokenize } from '../tokens';
import { WORDS } from '../words';
import {
  isCyrillic,
  isOtherSex,
  nameStemsOf,
  skeletonOf,
  soundOf,
  soundsOf,
  stemsOf,
} from './sounds';

export interface KnownCustomer {
  id: string;
  name: string;
  ico?: string | null;
}

export interface Entry {
  id: string;
  /** The folded words that identify it: no legal form, no "&". */
  words: string[];
  legalForm: string;
}

/** How well a typed word fits a word of a name. */
export const FIT = {
  exact: 1,
  declined: 0.9,
  sound: 0.85,
  typo: 0.7,
  skeleton: 0.65,
  otherSex: 0.6,
  wife: 0.55,
  prefix: 0.5,
};

const JOINERS = new Set('and a und u the of na v i та і и у енд энд'.split(' '));
export const isJoiner = (key: string) => JOINERS.has(key) || '&-+'.includes(key);

function entryOf({ id, name }: KnownCustomer): Entry {
  const tokens = tokenize(name);
  const keyAt = (i: number) => tokens[i]?.key ?? null;
  const words: string[] = [];
  let legalForm = '';
  for (let i = 0; i < tokens.length; i++) {
    const token = tokens[i];
    const form =
      (words.length > 0 || isCyrillic(token?.key ?? '')) && WORDS.legalForm.match(keyAt, i, 'cs');
    const title = tokens.length > i + 1 && token?.dot && WORDS.party.match(keyAt, i, 'cs');
    if (form) {
      legalForm = tokens
        .slice(i, form.end)
        .map(one => one.key)
        .join('');
      i = form.end - 1;
    } else if (token && token.kind !== 'sign' && !title && !isJoiner(token.key))
      words.push(token.key);
  }
  return { id, words: words.length > 0 ? words : tokens.map(token => token.key), legalForm };
}

function file<V>(index: Map<string, V[]>, key: string, value: V) {
  const list = index.get(key);
  if (!list) index.set(key, [value]);
  else if (list.at(-1) !== value) list.push(value);
}

/** A company's customers, indexed once so that each sentence costs little. */
export class Directory {
  private readonly customers = new Map<string, KnownCustomer>();
  private readonly byIco = new Map<string, string>();
  private readonly byWord = new Map<string, Entry[]>();
  private readonly byWholeName = new Map<string, Entry[]>();
  private readonly byStem = new Map<string, string[]>();
  private readonly bySkeleton = new Map<string, string[]>();
  /** Each word under its first and under its last letter: a slip leaves one of them. */
  private readonly byEdge = new Map<string, string[]>();

  constructor(customers: readonly KnownCustomer[]) {
    for (const customer of customers) {
      const entry = entryOf(customer);
      this.customers.set(customer.id, customer);
      if (customer.ico) this.byIco.set(customer.ico, customer.id);
      file(this.byWholeName, soundOf(entry.words.join('')), entry);
      for (const word of entry.words) {
        if (!this.byWord.has(word) && !/\d/.test(word)) this.index(word);
        file(this.byWord, word, entry);
      }
    }
  }

  private index(word: string) {
    for (const sound of soundsOf(word)) {
      for (const stem of nameStemsOf(sound)) file(this.byStem, stem, word);
      file(this.bySkeleton, skeletonOf(sound), word);
    }
    file(this.byEdge, `^${word.charAt(0)}`, word);
    file(this.byEdge, `${word.slice(-2)}$`, word);
  }

  nameOf = (id: string) => this.customers.get(id)?.name ?? null;
  withIco = (ico: string) => this.byIco.get(ico) ?? null;
  withWord = (word: string) => this.byWord.get(word) ?? [];
  /** Names that sound like these words run together: "NordCorp", "Bright Side". */
  withWholeName = (key: string) => this.byWholeName.get(soundOf(key)) ?? [];

  /** The words of names that a typed word may stand for, each with its fit. */
  wordsLike(key: string): Map<string, number> {
    const fits = new Map<string, number>();
    const offer = (words: readonly string[] | undefined, fit: number) => {
      for (const word of words ?? []) if (!fits.has(word)) fits.set(word, fit);
    };
    if (this.byWord.has(key)) fits.set(key, FIT.exact);
    if (key.length < 3 || key.length > 40 || /\d/.test(key)) return fits;

    const sound = soundOf(key);
    const stems = stemsOf(key);
    for (const heard of soundsOf(key))
      offer(
        this.byStem.get(heard)?.filter(word => soundsOf(word).includes(heard)),
        FIT.declined,
      );
    const declined = stems.flatMap(stem => this.byStem.get(stem) ?? []);
    offer(
      declined.filter(word => !isOtherSex(key, word)),
      FIT.declined,
    );
    offer(declined, FIT.otherSex);
    offer(this.byStem.get(sound), FIT.typo);

    // Dvořák is not Dvořáková, though a foreigner may say "Mrs Dvořák".
    offer(
      [`${key}ova`].filter(word => this.byWord.has(word)),
      FIT.wife,
    );

    const forms = isCyrillic(key) ? [sound, ...stems] : [key];
    for (const form of forms.filter(one => one.length >= 3)) {
      const starting = this.byEdge.get(`^${form.charAt(0)}`) ?? [];
      // A word that exists is no slip, but it may be the beginning of a longer name.
      if (this.byWord.has(form))
        offer(
          starting.filter(word => word.startsWith(form)),
          FIT.prefix,
        );
      const near = [...starting, ...(this.byEdge.get(`${form.slice(-2)}$`) ?? [])];
      offer(
        near.filter(word => word.length >= 4 && isTypoOf(form, word)),
        FIT.typo,
      );
      // "Service" for "Servis": the same word in another language.
      const stem = form.slice(0, Math.max(5, form.length - 2));
      if (form.length >= 6)
        offer(
          starting.filter(word => word.startsWith(stem) && word.length <= stem.length + 2),
          FIT.skeleton,
        );
      if (form === forms[0])
        offer(
          starting.filter(word => word.startsWith(form)),
          FIT.prefix,
        );
    }
    for (const form of [sound, ...stems]) {
      const otherAlphabet = this.bySkeleton
        .get(skeletonOf(form))
        ?.filter(word => isCyrillic(word) !== isCyrillic(key));
      offer(otherAlphabet, FIT.skeleton);
    }
    return fits;
  }
}
