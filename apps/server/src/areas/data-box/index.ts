export { findDispatches, sendOnce } from './send-once';
export { getSettings as getDataBoxSettings } from './settings';
export { LIGHT_COLUMNS as LETTER_COLUMNS, toRow as toLetterRow } from './view-letter';
