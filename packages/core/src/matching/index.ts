export * from './choose';
export * from './duplicates';
export * from './entry';
export * from './suggest';
