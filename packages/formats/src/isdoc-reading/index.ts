export * from './read-isdoc';
export * from './types';
