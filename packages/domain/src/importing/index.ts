// What every import shares, whatever its rows hold. Files are the server's matter.
export * from './cells';
export * from './currency-checks';
export * from './export-cells';
export * from './import-log';
export * from './price-terms';
export * from './read-sheet';
export * from './sheet-table';
export * from './valid-row';
export * from './vat-words';
export * from './vocabulary';
