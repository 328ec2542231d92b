export * from './entries';
export * from './model';
export * from './parties';
export * from './sums';
export * from './words';
export * from './xml';
