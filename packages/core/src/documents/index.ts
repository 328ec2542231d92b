export * from './kinds';
export * from './qr';
export * from './totals';
export * from './types';
