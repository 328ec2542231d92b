export { guessCategory } from './circumstances';
export * from './read-receipt';
export type * from './types';
export * from './in-text';
