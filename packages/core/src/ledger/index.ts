export * from './chart';
export * from './posting';
export * from './post-expense';
export * from './post-modules';
export * from './post-sales';
export * from './statements';
