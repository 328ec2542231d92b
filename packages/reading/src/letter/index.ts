export { LETTER_KINDS, type LetterKind } from './kinds';
export * from './read-letter';
export type { Purpose } from './terms';
