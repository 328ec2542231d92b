export { isMoneyRoot, readMoney } from './read';
export { writeMoney } from './write';
