export * from './decode';
export * from './picture';
export * from './qr-codes';
