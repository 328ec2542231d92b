export { getMonth as getTripMonth } from './read-trips';
