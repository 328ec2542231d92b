export { findDispatches, sendOnce } from './send-once';
export { getSettings as getDataBoxSettings } from './settings';
