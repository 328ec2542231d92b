export { findItemsByCode } from './items';
