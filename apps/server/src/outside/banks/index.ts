export { BankError, type BankProblem, type OwnAccount } from './bank';
export * from './creditas/client';
export * from './fio/client';
export * from './moneta/client';
export * from './raiffeisenbank/client';
export * from './revolut/client';
