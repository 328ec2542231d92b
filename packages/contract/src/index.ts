export * from './errors';
export * from './fields';
export * from './route';
