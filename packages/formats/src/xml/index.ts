export * from './query';
export * from './read';
export * from './write';
