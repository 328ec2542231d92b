export * from './payslip';
export * from './run';
