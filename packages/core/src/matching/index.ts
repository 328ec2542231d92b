export * from './choose';
export * from './direct-banks';
export * from './duplicates';
export * from './entry';
export * from './suggest';
