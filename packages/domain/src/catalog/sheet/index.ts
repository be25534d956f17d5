// Importing and exporting a catalogue, as rows of cells. Files are the server's matter.
export * from './columns';
export * from './export-rows';
export * from './import-catalogue';
export {readCatalogue, type SheetLine} from './sheet-lines';
