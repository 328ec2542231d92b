export { guessCategory } from './circumstances';
export * from './read-receipt';
export type * from './types';
