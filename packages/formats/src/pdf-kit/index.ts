export * from './colors';
export * from './report';
export * from './sheet';
export * from './table';
export * from './text';
