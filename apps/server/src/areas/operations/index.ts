export { verifyAll } from './verify';
