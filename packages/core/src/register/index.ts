export * from './legal-forms';
export * from './query';
export * from './register-note';
