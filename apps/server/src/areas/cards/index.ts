export { cardPayPath } from './pay';
