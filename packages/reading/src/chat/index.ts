export { isFarFrom } from './line-values';
export type { Answer } from './answers';
export type { Correction } from './corrections';
export type { Errand, Reference } from './errands';
export type { ExpenseReading } from './expenses';
export type { LineEdit } from './line-clause';
export * from './read-turn';
