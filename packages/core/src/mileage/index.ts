export * from './allowance';
export * from './distance';
export * from './rates';
export * from './track';
