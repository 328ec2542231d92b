export { Directory, type CustomerReading, type KnownCustomer } from './customers';
export type { SentenceType } from './document-type';
export type { SentenceLine } from './lines';
export type { Unit } from './lines/figures';
export * from './read-sentence';
export type { Interval } from './terms';
