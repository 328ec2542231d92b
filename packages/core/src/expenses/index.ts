export * from './categories';
export * from './figures';
export * from './model';
export * from './warnings';
