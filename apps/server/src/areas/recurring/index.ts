export { createRule, countActiveRules } from './rules';
