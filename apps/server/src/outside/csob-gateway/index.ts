export * from './client';
export { SIGNED_FIELDS, signingText } from './signing';
