export { loadDirectory } from './directory';
export { draftFromReading, draftFromSentence } from './draft-from-sentence';
export { findRegisterMatches, withRegistered } from './register-customer';
export { reverseChargeFor } from './save-reading';
export {
  countsDays,
  dueFields,
  lineText,
  toLine,
  unitName,
  withAgreeingUnit,
  withoutPercentOff,
} from './to-content';
