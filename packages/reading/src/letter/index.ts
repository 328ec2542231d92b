export { explainLetter } from './explain';
export { protectFigures } from './figures';
export { LETTER_KINDS, type LetterKind } from './kinds';
export { readNotes, type Note } from './notes';
export * from './phrase-book';
export * from './read-letter';
export * from './reply';
export { PURPOSES, type Purpose } from './terms';
