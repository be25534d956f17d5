export {BarcodeCamera} from './BarcodeCamera';
export {DatePicker, type DatePickerProps} from './DatePicker';
export {files, type OutgoingFile, type PickedFile} from './files';
export {keystore} from './keystore';
export {network} from './network';
export {PdfView} from './PdfView';
export {preferences} from './preferences';
export type {CameraProblem} from './scanner';
