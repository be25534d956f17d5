export * from './create-tables';
export * from './json';
export * from './sql-records';
export * from './statement';
export * from './tables';
export * from './text-sum';
export * from './write-queries';
