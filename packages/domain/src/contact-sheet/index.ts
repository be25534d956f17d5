// Importing and exporting contacts with their opening balances, as rows of cells.
export * from './columns';
export * from './contact-lines';
export * from './export-rows';
export * from './import-contacts';
