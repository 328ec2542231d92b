export * from './health-report';
export * from './income-tax-return';
export * from './sales-record';
export * from './social-report';
export * from './vat-forms';
export type { Filer, Submission } from './submission';
