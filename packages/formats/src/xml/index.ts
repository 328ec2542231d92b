export * from './query';
export * from './read';
export * from './soap';
export * from './values';
export * from './write';
