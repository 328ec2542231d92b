export * from './envelope';
export * from './read';
